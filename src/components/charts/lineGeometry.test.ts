import fc from 'fast-check';

import { createValuePoints } from '../../../test/dashboardFactories';
import { formatMoney } from '../../utils/money';
import { createDateScale, createValueAxis, createValueScale } from './lineGeometry';

const PLOT_SIZE = 200;

// Series of any size and sign, whose moves range from nothing to far more than their start value.
const pointsArbitrary = fc
  .tuple(
    fc.integer({ min: -9999, max: 9999 }),
    fc.integer({ min: -2, max: 7 }),
    fc.integer({ min: 0, max: 10 }),
  )
  .map(([digits, exponent, moveExponent]) => {
    const startValue = digits * 10 ** exponent;
    return createValuePoints([startValue.toFixed(2), (startValue + 7 ** moveExponent - 1).toFixed(2)]);
  });

function listTickTexts(points) {
  const { ticks } = createValueAxis(points, PLOT_SIZE);
  return ticks.map((tick) => formatMoney(String(tick), 'GBP', { notation: 'compact' }));
}

describe('createValueScale', () => {
  it('spans 8% of the value around a smaller move', () => {
    const scale = createValueScale(createValuePoints(['99000.00', '100000.00']), PLOT_SIZE);

    expect(scale.domain()).toEqual([95_500, 103_500]);
  });

  it('spans 8% of a negative value', () => {
    const scale = createValueScale(createValuePoints(['-100000.00']), PLOT_SIZE);

    expect(scale.domain()).toEqual([-104_000, -96_000]);
  });

  it('spans exactly a move of more than 8%', () => {
    const scale = createValueScale(createValuePoints(['50000.00', '100000.00']), PLOT_SIZE);

    expect(scale.domain()).toEqual([50_000, 100_000]);
  });

  it('puts a series of zeros at half height', () => {
    const scale = createValueScale(createValuePoints(['0.00', '0.00']), PLOT_SIZE);

    expect(scale(0)).toBe(PLOT_SIZE / 2);
  });
});

describe('createDateScale', () => {
  it('spaces dates by time, not by index', () => {
    const dates = ['2027-01-01', '2027-01-02', '2027-01-05'];

    const scale = createDateScale(
      dates.map((date) => ({ date, value: '1' })),
      PLOT_SIZE,
    );

    // 48 points a day, from x = 1
    expect(dates.map(scale)).toEqual([1, 49, 193]);
  });
});

describe('createValueAxis', () => {
  it('encloses every value between its first and last tick', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const { ticks } = createValueAxis(points, PLOT_SIZE);
        return points.every(({ value }) => Number(value) >= ticks[0] && Number(value) <= ticks.at(-1));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns at most six ticks', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => listTickTexts(points).length <= 6),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns at least two ticks', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => listTickTexts(points).length >= 2),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns ticks that read differently in compact notation', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const texts = listTickTexts(points);
        expect([...new Set(texts)]).toEqual(texts);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
