import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseFixedPoint } from '../../money/fixedPoint.js';
import { roundDecimal } from '../../money/rounding.js';
import { calculateReturnPercent } from './timeWeightedReturn.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

/** Each snapshot is `[value, flow]`. */
function calculateReturn(snapshots) {
  return calculateReturnPercent(
    snapshots.map(([value, flow = 0]) => ({
      value: parseFixedPoint(`${value}`),
      netFlow: parseFixedPoint(`${flow}`),
    })),
  );
}

/** Chains (Vₜ − Fₜ) ÷ Vₜ₋₁ as one exact fraction. */
function calculateExpectedReturn(snapshots) {
  const days = snapshots
    .slice(1)
    .map(([value, flow], index) => ({ start: new Big(snapshots[index][0]), end: new Big(value).minus(flow) }))
    .filter(({ start }) => !start.eq(0));
  if (days.some(({ start, end }) => start.lt(0) || end.div(start).minus(1).lt(-1))) return null;
  const numerator = days.reduce((product, { end }) => product.times(end), new Big(1));
  const denominator = days.reduce((product, { start }) => product.times(start), new Big(1));
  return roundDecimal(numerator.minus(denominator).times(100).div(denominator), 2);
}

/** Applies each day's market growth to the previous value, then its flow. */
function simulateSnapshots(days) {
  let value = new Big(1_000_000);
  const snapshots = [[value.toFixed(), 0]];
  for (const { growthPercent, flow } of days) {
    value = value
      .times(100 + growthPercent)
      .div(100)
      .plus(flow);
    snapshots.push([value.toFixed(), flow]);
  }
  return snapshots;
}

describe('calculateReturnPercent', () => {
  it('compounds the days around a deposit', () => {
    // 110 ÷ 100 × (1,110 − 1,000) ÷ 110 × 1,221 ÷ 1,110
    expect(calculateReturn([[100], [110], [1110, 1000], [1221]])).toBe('21.00');
  });

  it('skips a day that starts from zero', () => {
    expect(calculateReturn([[100], [110], [0, -110], [0]])).toBe('10.00');
  });

  it('resumes when an emptied portfolio is funded again', () => {
    expect(calculateReturn([[100], [0, -110], [50, 50], [55]])).toBe('21.00');
  });

  it("ignores the opening day's flow", () => {
    expect(calculateReturn([[100, 500], [103]])).toBe('3.00');
  });

  it('is -100% after a total loss', () => {
    expect(calculateReturn([[100], [0]])).toBe('-100.00');
  });

  it('is null when a day starts below zero', () => {
    expect(calculateReturn([[100], [-20, -120], [80, 100]])).toBeNull();
  });

  it('is null when a day loses more than 100%', () => {
    expect(calculateReturn([[100], [40, 50]])).toBeNull();
  });

  it('equals the daily chain, zero and negative values included', () => {
    const amount = (min, max) => fc.integer({ min, max }).map((pence) => new Big(pence).div(100).toFixed());
    const value = fc.oneof(
      { weight: 20, arbitrary: amount(100_000, 10_000_000) },
      { weight: 3, arbitrary: fc.constant('0') },
      { weight: 1, arbitrary: amount(-100_000, -1) },
    );
    const flow = fc.oneof(fc.constant('0'), amount(-1_000_000, 200_000));

    fc.assert(
      fc.property(fc.array(fc.tuple(value, flow), { minLength: 1, maxLength: 30 }), (snapshots) => {
        expect(calculateReturn(snapshots)).toBe(calculateExpectedReturn(snapshots));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is never changed by flows alone', () => {
    const day = fc.record({
      growthPercent: fc.integer({ min: -10, max: 10 }),
      flow: fc.integer({ min: -50_000, max: 5_000_000 }),
    });

    fc.assert(
      fc.property(fc.array(day, { minLength: 1, maxLength: 6 }), (days) => {
        const daysWithoutFlows = days.map(({ growthPercent }) => ({ growthPercent, flow: 0 }));
        expect(calculateReturn(simulateSnapshots(days))).toBe(
          calculateReturn(simulateSnapshots(daysWithoutFlows)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
