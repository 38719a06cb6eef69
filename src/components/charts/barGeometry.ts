import { scaleLinear } from 'd3-scale';

import type { AxisLabel } from './axisLabels';
import type { PeriodReturn } from './chartTypes';

export const BAR_PLOT_HEIGHT = 96;

/** The least span of the return axis, so that a quiet period has short bars. */
const MIN_SPAN_PERCENT = 2;
const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 32;
/** The height of a zero return, which tells it apart from a missing one. */
const MIN_BAR_HEIGHT = 2;

interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
  isNegative: boolean;
}

export interface BarLayout {
  baselineY: number;
  bars: Bar[];
  /** The center of each bar. */
  positions: number[];
  axisLabels: AxisLabel[];
}

export function getBarLayout(returns: readonly PeriodReturn[], plotWidth: number): BarLayout {
  const percents = returns.flatMap(({ returnPercent }) =>
    returnPercent === null ? [] : Number(returnPercent),
  );
  const minPercent = Math.min(0, ...percents);
  const maxPercent = Math.max(0, ...percents, minPercent + MIN_SPAN_PERCENT);
  const percentScale = scaleLinear(
    [minPercent, maxPercent],
    [BAR_PLOT_HEIGHT - MIN_BAR_HEIGHT, MIN_BAR_HEIGHT],
  );
  const baselineY = percentScale(0);

  const step = plotWidth / returns.length;
  const width = Math.min(step * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getPosition = (index: number): number => (index + 0.5) * step;

  const bars = returns.map(({ returnPercent }, index): Bar => {
    const x = getPosition(index) - width / 2;
    if (returnPercent === null) return { x, y: baselineY, width, height: 0, isNegative: false };

    const percent = Number(returnPercent);
    const isNegative = percent < 0;
    const height = Math.max(Math.abs(percentScale(percent) - baselineY), MIN_BAR_HEIGHT);
    return { x, y: isNegative ? baselineY : baselineY - height, width, height, isNegative };
  });

  return {
    baselineY,
    bars,
    positions: returns.map((_, index) => getPosition(index)),
    axisLabels: returns.flatMap(({ axisText }, index) =>
      axisText === null ? [] : { text: axisText, position: getPosition(index) },
    ),
  };
}
