import { addDays, formatISO, parseISO } from 'date-fns';

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days from today in London. */
export function getRelativeDate(dayOffset) {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/London' });
  return formatISO(addDays(parseISO(today), dayOffset), { representation: 'date' });
}
