import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { MoneyText } from '../../components/common/MoneyText';
import { PercentText } from '../../components/common/PercentText';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../utils/dates';
import { HISTORY_PERIOD_TEXTS } from './historyPeriods';
import type { ReadoutProps } from './ValuationSection';

export function PortfolioReadout({ point, history }: ReadoutProps): ReactElement {
  return (
    <View style={styles.readout}>
      <View accessible>
        <AppText variant="footnote" color="textMuted">
          {formatDate(point.date)}
        </AppText>
        <MoneyText amount={point.value} currency={history.reportingCurrency} variant="section" />
      </View>
      <View accessible style={styles.periodReturn}>
        <AppText variant="footnote" color="textMuted">
          {HISTORY_PERIOD_TEXTS[history.period].label} return
        </AppText>
        <PercentText percent={history.returnPercent} isChange variant="section" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  periodReturn: { marginLeft: 'auto', alignItems: 'flex-end' },
});
