import type { Schemas } from '../../http/apiTypes.js';
import { getDecimalPlaces } from '../../money/currencies.js';
import { roundFixedPoint } from '../../money/fixedPoint.js';
import { hasKnownValue, type DailyValue, type KnownDailyValue } from './dailyValues.js';

/** Keeps the highest and lowest days, and evenly spaced days from the first to the last. */
function sampleDays(days: KnownDailyValue[], maxCount: number): KnownDailyValue[] {
  if (days.length <= maxCount) return days;
  const extremeDays = [
    days.reduce((highest, day) => (day.value > highest.value ? day : highest)),
    days.reduce((lowest, day) => (day.value < lowest.value ? day : lowest)),
  ];
  const indexes = new Set(extremeDays.map((day) => days.indexOf(day)));
  const intervalCount = maxCount - extremeDays.length - 1;
  for (let step = 0; step <= intervalCount; step += 1) {
    indexes.add(Math.round((step * (days.length - 1)) / intervalCount));
  }
  return days.filter((_day, index) => indexes.has(index));
}

/** Selects up to `maxCount` real daily values. A day whose value is unknown cannot be drawn. */
export function selectChartPoints(
  days: DailyValue[],
  maxCount: number,
  currency: string,
): Schemas['ValuePoint'][] {
  const decimalPlaces = getDecimalPlaces(currency);
  return sampleDays(days.filter(hasKnownValue), maxCount).map(({ date, value }) => ({
    date,
    value: roundFixedPoint(value, decimalPlaces),
  }));
}
