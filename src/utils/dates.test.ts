import { formatDate, parseCalendarDate, toCalendarDate } from './dates';

describe('formatDate', () => {
  it('writes day, month and year by default', () => {
    expect(formatDate('2027-01-07')).toBe('7 Jan 2027');
  });

  it('writes a timestamp in local time on the 24-hour clock', () => {
    const timestamp = new Date(2027, 0, 7, 18, 0).toISOString();

    expect(formatDate(timestamp, 'dateTime')).toBe('7 Jan 2027, 18:00');
  });
});

describe('parseCalendarDate', () => {
  it('returns local noon', () => {
    expect(parseCalendarDate('2027-03-28')).toEqual(new Date(2027, 2, 28, 12));
  });
});

describe('toCalendarDate', () => {
  it.each([0, 23])('returns the local day at hour %i', (hour) => {
    expect(toCalendarDate(new Date(2027, 6, 1, hour, 30))).toBe('2027-07-01');
  });
});
