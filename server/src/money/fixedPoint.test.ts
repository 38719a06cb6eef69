import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseFixedPoint, roundFixedPoint } from './fixedPoint.js';
import { roundDecimal } from './rounding.js';

describe('parseFixedPoint', () => {
  it.each([
    ['12', 12_000_000_000_000n],
    ['-0.05', -50_000_000_000n],
    ['0.1234567890129', 123_456_789_012n],
  ])('parses %s', (decimal, expected) => {
    expect(parseFixedPoint(decimal)).toBe(expected);
  });
});

describe('roundFixedPoint', () => {
  it('rounds up truncated thirds that sum to half a penny', () => {
    const third = parseFixedPoint('0.005') / 3n;

    expect(roundFixedPoint(third + third + third, 2)).toBe('0.01');
  });

  it('agrees with roundDecimal', () => {
    const units = fc.oneof(fc.bigInt(-20_000n, 20_000n), fc.bigInt(-(10n ** 21n), 10n ** 21n));
    const decimals = units.map((unitCount) => new Big(`${unitCount}e-4`).toFixed());

    fc.assert(
      fc.property(decimals, fc.constantFrom(0, 2, 3), (decimal, decimalPlaces) => {
        expect(roundFixedPoint(parseFixedPoint(decimal), decimalPlaces)).toBe(
          roundDecimal(decimal, decimalPlaces),
        );
      }),
      { seed: 20270108, numRuns: 1000 },
    );
  });
});
