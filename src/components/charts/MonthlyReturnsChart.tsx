import { useMemo, type ReactElement } from 'react';

import type { MonthlyReturn } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { ReturnBarChart } from './ReturnBarChart';
import { useSelectedIndex } from './useSelectedIndex';

const MAX_MONTH_COUNT_WITH_NAMES = 7;
const MAX_MONTH_COUNT_WITH_INITIALS = 13;

/** Labels a few months by name, about a year of them by initial, and more by the year of each January. */
function getAxisText(month: string, monthCount: number): string | null {
  if (monthCount <= MAX_MONTH_COUNT_WITH_NAMES) return formatDate(month, 'month');
  if (monthCount <= MAX_MONTH_COUNT_WITH_INITIALS) return formatDate(month, 'month').charAt(0);
  return month.endsWith('-01') ? formatDate(month, 'year') : null;
}

export function MonthlyReturnsChart({
  monthlyReturns,
}: {
  monthlyReturns: readonly MonthlyReturn[];
}): ReactElement {
  const [selectedIndex, selectIndex] = useSelectedIndex(monthlyReturns, monthlyReturns.length - 1);
  const returns = useMemo(
    () =>
      monthlyReturns.map(({ month, returnPercent }) => ({
        label: formatDate(month, 'shortMonthYear'),
        axisText: getAxisText(month, monthlyReturns.length),
        returnPercent,
      })),
    [monthlyReturns],
  );

  return (
    <ReturnBarChart
      title="Monthly performance"
      returns={returns}
      selectedIndex={selectedIndex}
      onSelect={selectIndex}
    />
  );
}
