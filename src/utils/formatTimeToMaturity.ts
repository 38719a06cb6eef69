import { formatCount } from './text';

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const MAX_DAY_COUNT = 90;
const MAX_MONTH_COUNT = 23;

/** Formats a number of days in the nearest whole days, months or years: `In 21 days`, `In 2 years`. */
export function formatTimeToMaturity(dayCount: number): string {
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount <= MAX_DAY_COUNT) return `In ${formatCount(dayCount, 'day')}`;

  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (monthCount <= MAX_MONTH_COUNT) return `In ${formatCount(monthCount, 'month')}`;
  return `In ${formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year')}`;
}
