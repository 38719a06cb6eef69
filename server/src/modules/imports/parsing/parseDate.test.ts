import { format } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isCalendarDate } from '../../../http/formats.js';
import { parseDate } from './parseDate.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 3_000 };

describe('parseDate', () => {
  it.each(['2026-04-06', '06/04/2026', '6 Apr 2026', '06-APR-2026', '2026-04-06 00:00:00'])(
    'reads %s as 6 April',
    (text) => {
      expect(parseDate(text)).toBe('2026-04-06');
    },
  );

  it.each([
    ['04/30/2026', 'month first'],
    ['2026-02-30', 'not an existing date'],
    ['6 Avr 2026', 'not an existing date'],
    ['06/04/26', 'four-digit year'],
    ['46118', 'four-digit year'],
    ['2026-04-05T23:00:00Z', 'no time'],
    ['0026-04-06', 'outside the years'],
  ])('refuses %s with its cause', (text, expectedCause) => {
    expect(parseDate(text).reason).toContain(expectedCause);
  });

  it('reads any date in any accepted form', () => {
    const dates = fc.date({ min: new Date(2020, 0, 1), max: new Date(2099, 11, 31), noInvalidDate: true });
    const forms = fc.constantFrom(
      'yyyy-MM-dd',
      'yyyyMMdd',
      'dd/MM/yyyy',
      'd.M.yyyy',
      'd MMM yyyy',
      'd MMMM yyyy',
      'MMM d, yyyy',
    );

    fc.assert(
      fc.property(dates, forms, (date, form) => parseDate(format(date, form)) === format(date, 'yyyy-MM-dd')),
      PROPERTY_OPTIONS,
    );
  });

  it('gives an existing date or a reason for any three parts', () => {
    const parts = fc.oneof(
      fc.nat(32),
      fc.integer({ min: 1800, max: 3100 }),
      fc.constantFrom('Feb', 'xyz', ''),
    );

    fc.assert(
      fc.property(fc.tuple(parts, parts, parts), fc.constantFrom(...'-/. '), (dateParts, separator) => {
        const result = parseDate(dateParts.join(separator));
        return Boolean(result.reason) || isCalendarDate(result);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
