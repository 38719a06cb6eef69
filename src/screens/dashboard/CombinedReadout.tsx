import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { MoneyText } from '../../components/common/MoneyText';
import { PercentText } from '../../components/common/PercentText';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { HISTORY_PERIOD_TEXTS } from './historyPeriods';
import type { ReadoutProps } from './ValuationSection';

export function CombinedReadout({ point, history }: ReadoutProps): ReactElement {
  return (
    <View accessible>
      <AppText variant="footnote" color="textMuted">
        {joinDetails('All portfolios', formatDate(point.date))}
      </AppText>
      <MoneyText amount={point.value} currency={history.reportingCurrency} variant="amount" />
      <AppText variant="label" color="textMuted">
        <PercentText percent={history.returnPercent} isChange variant="label" weight="semibold" />{' '}
        {HISTORY_PERIOD_TEXTS[history.period].phrase}, time-weighted
      </AppText>
    </View>
  );
}
