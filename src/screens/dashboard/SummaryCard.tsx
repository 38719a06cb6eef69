import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { MoneyText } from '../../components/common/MoneyText';
import { Touchable } from '../../components/common/Touchable';
import { Divider } from '../../components/lists/Divider';
import { SPACING } from '../../constants/layout';
import type { Dashboard } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { PeriodChange } from './PeriodChange';
import { StaleMark } from './StaleMark';

interface SummaryCardProps {
  dashboard: Dashboard;
  onOpenPerformance: () => void;
}

export function SummaryCard({ dashboard, onOpenPerformance }: SummaryCardProps): ReactElement {
  const { totalValue, reportingCurrency, asOf, staleValueCount, sparkline, performance } = dashboard;

  return (
    <Card isRaised>
      <AppText variant="footnote" color="textMuted" align="center">
        Total wealth
      </AppText>
      <MoneyText
        testID="total-wealth"
        amount={totalValue}
        currency={reportingCurrency}
        variant="headline"
        align="center"
      />
      <View style={styles.captions}>
        <AppText variant="caption" color="textMuted" align="center">
          {asOf === null ? 'Awaiting your first valuation' : `As of ${formatDate(asOf, 'dateTime')}`}
        </AppText>
        <StaleMark staleValueCount={staleValueCount} />
      </View>
      {sparkline.length > 0 && (
        <Touchable accessibilityHint="Opens Performance" onPress={onOpenPerformance}>
          <Sparkline points={sparkline} currency={reportingCurrency} />
        </Touchable>
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      <View style={styles.periods}>
        <PeriodChange label="Day" currency={reportingCurrency} {...performance.day} />
        <PeriodChange label="Month to date" currency={reportingCurrency} {...performance.monthToDate} />
        <PeriodChange label="Year to date" currency={reportingCurrency} {...performance.yearToDate} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginVertical: SPACING.xxs,
  },
  divider: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  periods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
});
