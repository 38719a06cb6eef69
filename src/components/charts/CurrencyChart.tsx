import type { ReactElement } from 'react';

import type { CurrencyHolding } from '../../services/api/api.generated';
import type { Share } from './chartTypes';
import { ShareBars } from './ShareBars';

interface CurrencyChartProps {
  holdings: readonly CurrencyHolding[];
  reportingCurrency: string;
}

export function CurrencyChart({ holdings, reportingCurrency }: CurrencyChartProps): ReactElement {
  const shares = holdings.map(({ currency, value, percent }): Share => ({
    label: currency,
    color: 'chartLine',
    value,
    percent,
  }));
  return <ShareBars title="Currency holdings" shares={shares} currency={reportingCurrency} />;
}
