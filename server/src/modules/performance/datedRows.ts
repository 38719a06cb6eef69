import type { CalendarDate } from '../../calendar/calendarDates.js';

/** Every function here expects its rows in ascending order of `date`. */
interface DatedRow {
  date: CalendarDate;
}

function isOnOrBefore(row: DatedRow | undefined, date: CalendarDate): boolean {
  return row !== undefined && row.date <= date;
}

/** Counts by binary search. */
export function countRowsOnOrBefore(rows: DatedRow[], date: CalendarDate): number {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isOnOrBefore(rows[middleIndex], date)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns a function that finds the latest row on or before a date. Call it with ascending dates. */
export function createLatestRowFinder<Row extends DatedRow>(
  rows: Row[],
): (date: CalendarDate) => Row | undefined {
  let nextIndex = 0;
  return (date) => {
    while (isOnOrBefore(rows[nextIndex], date)) nextIndex += 1;
    return nextIndex > 0 ? rows[nextIndex - 1] : undefined;
  };
}
