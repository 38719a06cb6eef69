import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { MonthlyReturn, YearlyReturn } from '../../services/api/api.generated';
import { Divider } from '../lists/Divider';
import { MonthlyReturnsChart } from './MonthlyReturnsChart';
import { ReturnBarChart } from './ReturnBarChart';
import { useSelectedIndex } from './useSelectedIndex';

const MONTHS_PER_YEAR = 12;

interface YearlyReturnsChartProps {
  yearlyReturns: readonly YearlyReturn[];
  monthlyReturns: readonly MonthlyReturn[];
}

/** A bar for each year, above the 12 months up to the end of the selected year. */
export function YearlyReturnsChart({ yearlyReturns, monthlyReturns }: YearlyReturnsChartProps): ReactElement {
  const [selectedIndex, selectIndex] = useSelectedIndex(yearlyReturns, yearlyReturns.length - 1);
  const lastMonth = `${yearlyReturns[selectedIndex]?.year}-12`;

  const returns = useMemo(
    () =>
      yearlyReturns.map(({ year, returnPercent }) => ({
        label: `${year}`,
        axisText: `${year}`,
        returnPercent,
      })),
    [yearlyReturns],
  );
  const selectedMonthlyReturns = useMemo(
    () => monthlyReturns.filter(({ month }) => month <= lastMonth).slice(-MONTHS_PER_YEAR),
    [monthlyReturns, lastMonth],
  );

  return (
    <View style={styles.charts}>
      <ReturnBarChart
        title="Yearly performance"
        returns={returns}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      <Divider />
      <MonthlyReturnsChart monthlyReturns={selectedMonthlyReturns} />
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: SPACING.lg },
});
