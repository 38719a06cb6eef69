import Big from 'big.js';

import type { SpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import type { ValuePoint } from '../../services/api/api.generated';
import { formatDate } from '../../utils/dates';
import { formatPercent } from '../../utils/numbers';
import { joinLabels } from '../../utils/text';
import type { PeriodReturn, Share } from './chartTypes';

export function describePoint({ date, value }: ValuePoint, formatAmount: SpokenMoneyFormatter): string {
  return `${formatAmount(value)} on ${formatDate(date)}`;
}

export function describePoints(points: readonly ValuePoint[], formatAmount: SpokenMoneyFormatter): string {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return 'No values';
  if (firstPoint === lastPoint) return describePoint(firstPoint, formatAmount);

  const lowestPoint = points.reduce((lowest, point) => (Big(point.value).lt(lowest.value) ? point : lowest));
  const highestPoint = points.reduce((highest, point) =>
    Big(point.value).gt(highest.value) ? point : highest,
  );
  return [
    `From ${describePoint(firstPoint, formatAmount)} to ${describePoint(lastPoint, formatAmount)}`,
    `Lowest ${describePoint(lowestPoint, formatAmount)}`,
    `Highest ${describePoint(highestPoint, formatAmount)}`,
  ].join('. ');
}

export function describeReturn({ label, returnPercent }: PeriodReturn): string {
  return joinLabels(label, formatPercent(returnPercent, { isSigned: true }));
}

export function describeReturns(returns: readonly PeriodReturn[]): string {
  const ascendingReturns = returns
    .filter(({ returnPercent }) => returnPercent !== null)
    .sort((left, right) => Number(left.returnPercent) - Number(right.returnPercent));
  const [lowestReturn] = ascendingReturns;
  const highestReturn = ascendingReturns.at(-1);
  if (!lowestReturn || !highestReturn) return 'No returns yet';
  if (lowestReturn === highestReturn) return describeReturn(highestReturn);
  return `Highest ${describeReturn(highestReturn)}. Lowest ${describeReturn(lowestReturn)}`;
}

export function describeShare({ label, value, percent }: Share, formatAmount: SpokenMoneyFormatter): string {
  return joinLabels(label, percent !== null && formatPercent(percent), formatAmount(value));
}
