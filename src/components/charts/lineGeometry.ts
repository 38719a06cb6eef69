import { scaleLinear, scaleUtc, type ScaleLinear } from 'd3-scale';

import type { ValuePoint } from '../../services/api/api.generated';

/** The margin that keeps the dot on the last, highest or lowest point inside the plot. */
const PLOT_INSET = 7;
/** The least span of the value axis, relative to the largest magnitude, so that a small move looks small. */
const MIN_SPAN_RATIO = 0.08;
/** The least span in currency units, which keeps the ticks of a near-zero series on whole numbers. */
const MIN_SPAN = 5;
const VALUE_TICK_COUNT = 3;

export interface Coordinate {
  x: number;
  y: number;
}

type ValueScale = ScaleLinear<number, number>;
export type DateScale = (calendarDate: string) => number;

export function createValueScale(points: readonly ValuePoint[], plotHeight: number): ValueScale {
  const values = points.map(({ value }) => Number(value));
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const minSpan = Math.max(MIN_SPAN_RATIO * Math.max(Math.abs(minValue), Math.abs(maxValue)), MIN_SPAN);
  const padding = Math.max(minSpan - (maxValue - minValue), 0) / 2;
  return scaleLinear([minValue - padding, maxValue + padding], [plotHeight - PLOT_INSET, PLOT_INSET]);
}

/** Maps dates to x in proportion to time. A single date maps to the middle of the plot. */
export function createDateScale(points: readonly ValuePoint[], plotWidth: number): DateScale {
  const timestamps = points.map(({ date }) => Date.parse(date));
  const scale = scaleUtc([Math.min(...timestamps), Math.max(...timestamps)], [1, plotWidth - PLOT_INSET]);
  return (calendarDate) => scale(Date.parse(calendarDate));
}

export function getCoordinates(
  points: readonly ValuePoint[],
  dateScale: DateScale,
  valueScale: ValueScale,
): Coordinate[] {
  return points.map(({ date, value }) => ({ x: dateScale(date), y: valueScale(Number(value)) }));
}

/** Returns a value scale that is extended to round values, so that its first and last ticks enclose the line. */
export function createValueAxis(
  points: readonly ValuePoint[],
  plotHeight: number,
): { valueScale: ValueScale; ticks: number[] } {
  const valueScale = createValueScale(points, plotHeight).nice(VALUE_TICK_COUNT);
  return { valueScale, ticks: valueScale.ticks(VALUE_TICK_COUNT) };
}
