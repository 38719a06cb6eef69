import { BAR_PLOT_HEIGHT, getBarLayout } from './barGeometry';

function createLayout(percents) {
  return getBarLayout(
    percents.map((returnPercent) => ({ label: 'Jan 2027', axisText: 'J', returnPercent })),
    300,
  );
}

it('draws a gain up from the baseline', () => {
  const { bars, baselineY } = createLayout(['3.00', '-1.00']);

  expect(bars[0].y + bars[0].height).toBe(baselineY);
});

it('draws a loss down from the baseline', () => {
  const { bars, baselineY } = createLayout(['3.00', '-1.00']);

  expect(bars[1]).toMatchObject({ y: baselineY, isNegative: true });
});

it('draws gains and losses to one scale', () => {
  const { bars } = createLayout(['3.00', '-1.00']);

  expect(bars[0].height / bars[1].height).toBeCloseTo(3);
});

it('keeps the bars of a quiet period short', () => {
  const { bars } = createLayout(['0.10']);

  expect(bars[0].height).toBeLessThan(BAR_PLOT_HEIGHT / 10);
});

it('draws a zero return and not a missing one', () => {
  const { bars } = createLayout(['0.00', null]);

  expect(bars.map(({ height }) => height)).toEqual([2, 0]);
});

it('limits the width of a single bar', () => {
  const { bars } = createLayout(['1.00']);

  expect(bars[0].width).toBe(32);
});
