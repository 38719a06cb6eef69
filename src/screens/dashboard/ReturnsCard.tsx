import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MonthlyReturnsChart } from '../../components/charts/MonthlyReturnsChart';
import { YearlyReturnsChart } from '../../components/charts/YearlyReturnsChart';
import { Card } from '../../components/common/Card';
import { SPACING } from '../../constants/layout';
import type { ValuationHistory } from '../../services/api/api.generated';

/** Three years and the current month. More bars would be too thin to read or select on a phone. */
const MAX_MONTHLY_BAR_COUNT = 37;

export function ReturnsCard({ history }: { history: ValuationHistory }): ReactElement | null {
  const { monthlyReturns, yearlyReturns } = history;
  if (monthlyReturns.every(({ returnPercent }) => returnPercent === null)) return null;

  return (
    <Card style={styles.card}>
      {monthlyReturns.length > MAX_MONTHLY_BAR_COUNT ? (
        <YearlyReturnsChart yearlyReturns={yearlyReturns} monthlyReturns={monthlyReturns} />
      ) : (
        <MonthlyReturnsChart monthlyReturns={monthlyReturns} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
