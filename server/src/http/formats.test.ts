import { expect, it } from 'vitest';

import { isCalendarDate, isTimestamp, isUuid } from './formats.js';

it.each(['2026-02-30', '0000-01-01', '2026-1-1', '20260101'])('refuses the date %s', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

it.each(['2027-01-07T18:00:00Z', '2027-06-07T18:00+01:00', '2027-01-07T18:00:00.123456Z'])(
  'accepts the timestamp %s',
  (text) => {
    expect(isTimestamp(text)).toBe(true);
  },
);

it.each(['2027-01-07T18:00:00', '2027-01-07T23:59:60Z', '2027-02-30T18:00:00Z'])(
  'refuses the timestamp %s',
  (text) => {
    expect(isTimestamp(text)).toBe(false);
  },
);

it('refuses a UUID with a URN prefix', () => {
  expect(isUuid('urn:uuid:3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61')).toBe(false);
});
