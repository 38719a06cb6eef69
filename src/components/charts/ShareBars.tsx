import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import { BarRow } from './BarRow';
import { describeShare } from './chartSummaries';
import type { ShareChartProps } from './chartTypes';

interface ShareBarsProps extends ShareChartProps {
  labelWidth?: number;
}

/** A horizontal bar for each share. Shares of a total of zero or less have no percentage column. */
export function ShareBars({ title, shares, currency, labelWidth }: ShareBarsProps): ReactElement {
  const formatAmount = useSpokenMoneyFormatter(currency);
  const summary = [title, ...shares.map((share) => describeShare(share, formatAmount))].join('. ');
  const allAmounts = shares.map(({ value }) => value);

  return (
    <View accessible role="img" aria-label={summary}>
      {shares.map(({ label, color, value, percent }) => (
        <BarRow
          key={label}
          label={label}
          labelWidth={labelWidth}
          color={color}
          amount={value}
          allAmounts={allAmounts}
          currency={currency}
          percent={percent ?? undefined}
        />
      ))}
    </View>
  );
}
