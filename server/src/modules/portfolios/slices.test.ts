import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumOptionalAmounts } from '../../money/optionalAmounts.js';
import { createSlices } from './slices.js';

function listPercents(values) {
  const subtotals = values.map((value) => ({ value }));
  return createSlices(subtotals, sumOptionalAmounts(values).toFixed()).map(({ percent }) => percent);
}

describe('createSlices', () => {
  it('gives the remainder of equal thirds to the first', () => {
    expect(listPercents(['1', '1', '1'])).toEqual(['33.4', '33.3', '33.3']);
  });

  it('takes a negative remainder from the largest slice', () => {
    // 66.7 + 16.7 + 16.7 = 100.1
    expect(listPercents(['1', '4', '1'])).toEqual(['66.6', '16.7', '16.7']);
  });

  it('rounds half up', () => {
    expect(listPercents(['8775', '1225'])).toEqual(['87.7', '12.3']);
  });

  it('keeps the sign of a negative slice', () => {
    expect(listPercents(['120000', '-20000'])).toEqual(['120.0', '-20.0']);
  });

  it.each([
    ['zero', ['100', '-100']],
    ['negative', ['100', '-101']],
  ])('has no percentages when the total is %s', (_total, values) => {
    expect(listPercents(values)).toEqual([null, null]);
  });

  it('totals 100.0 for any values with a positive sum', () => {
    const amount = fc.bigInt(-(10n ** 10n), 10n ** 11n).map((pence) => new Big(`${pence}e-2`).toFixed());
    const amounts = fc
      .array(amount, { minLength: 1, maxLength: 30 })
      .filter((values) => sumOptionalAmounts(values).gt(0));

    fc.assert(
      fc.property(amounts, (values) => {
        expect(sumOptionalAmounts(listPercents(values)).toFixed()).toBe('100');
      }),
      { seed: 20270108, numRuns: 300 },
    );
  });
});
