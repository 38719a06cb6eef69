import type { CalendarDate } from '../../calendar/calendarDates.js';

const FIRST_MONTH_AND_DAY = '04-06';

/** Formats 2025 as `2025/26`. */
export function formatTaxYear(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

/** Returns the UK tax year, 6 April to 5 April, that contains `date`. */
export function getTaxYear(date: CalendarDate): string {
  const year = Number(date.slice(0, 4));
  return formatTaxYear(date.slice(5) < FIRST_MONTH_AND_DAY ? year - 1 : year);
}

/** Reads `2025/26`, `2025-26` or `2025/2026` as `2025/26`. Returns undefined unless the years are consecutive. */
export function parseTaxYear(text: string): string | undefined {
  const [, startYear, endYear] = /^([12]\d{3}) ?[-/–] ?(\d{2}|\d{4})$/.exec(text) ?? [];
  if (!endYear || !String(Number(startYear) + 1).endsWith(endYear)) return undefined;
  return formatTaxYear(Number(startYear));
}
