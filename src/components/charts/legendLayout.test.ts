import { getLegendLayout } from './legendLayout';

// The content widths of a card in windows of 390, 375 and 320 points.
const WIDE_CHART = 324;
const MEDIUM_CHART = 309;
const NARROW_CHART = 254;

it.each([WIDE_CHART, MEDIUM_CHART])('fits six items beside the donut at a width of %i', (chartWidth) => {
  expect(getLegendLayout(6, chartWidth, 1)).toMatchObject({ isBesideDonut: true, columnCount: 2 });
});

it('gives each of three items one line', () => {
  expect(getLegendLayout(3, WIDE_CHART, 1)).toMatchObject({ columnCount: 1, areItemsStacked: false });
});

it('moves below the donut in a narrow window', () => {
  expect(getLegendLayout(6, NARROW_CHART, 1)).toMatchObject({ isBesideDonut: false, columnCount: 3 });
});

it.each([2, 3.5])('has one column at a font scale of %d', (fontScale) => {
  expect(getLegendLayout(6, NARROW_CHART, fontScale).columnCount).toBe(1);
});
