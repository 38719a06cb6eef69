import { subMonths } from 'date-fns/subMonths';

import { formatDate, parseCalendarDate, toCalendarDate } from '../../../utils/dates';

/** An inclusive range of `YYYY-MM-DD` trade dates. A missing end is open. */
export interface DateRange {
  label: string;
  from?: string;
  to?: string;
}

export const ANY_DATE: DateRange = { label: 'Any date' };

export function listPresetRanges(currentDate: string): DateRange[] {
  const year = parseCalendarDate(currentDate).getFullYear();
  // A UK tax year runs from 6 April to 5 April.
  const taxYear = currentDate < `${year}-04-06` ? year - 1 : year;

  return [
    ANY_DATE,
    { label: 'Last 3 months', from: subtractMonths(currentDate, 3) },
    { label: 'Last 12 months', from: subtractMonths(currentDate, 12) },
    { label: 'Year to date', from: `${year}-01-01` },
    { label: 'This tax year', from: `${taxYear}-04-06` },
    { label: 'Last tax year', from: `${taxYear - 1}-04-06`, to: `${taxYear}-04-05` },
  ];
}

export function createCustomRange(from: string, to: string): DateRange {
  return { label: formatDateSpan(from, to), from, to };
}

export function describeRange({ from, to }: DateRange): string | undefined {
  if (from === undefined) return undefined;
  return to === undefined ? `Since ${formatDate(from)}` : formatDateSpan(from, to);
}

export function subtractMonths(date: string, monthCount: number): string {
  return toCalendarDate(subMonths(parseCalendarDate(date), monthCount));
}

function formatDateSpan(from: string, to: string): string {
  const isSameYear = formatDate(from, 'year') === formatDate(to, 'year');
  return `${formatDate(from, isSameYear ? 'dayMonth' : 'date')} – ${formatDate(to)}`;
}
