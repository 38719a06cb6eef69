import { SIZES, SPACING } from '../../constants/layout';
import { DONUT_SIZE } from './donutGeometry';

export const LEGEND_ITEM_PADDING = 6;

/** Fits the longest label above its percentage. Twice this fits them on one line. */
const MIN_COLUMN_WIDTH = 88;
const MAX_ROW_COUNT_BESIDE_DONUT = Math.floor(DONUT_SIZE / SIZES.touchTarget);

interface LegendLayout {
  isBesideDonut: boolean;
  columnCount: number;
  columnWidth: number;
  /** Whether an item's percentage is below its label. */
  areItemsStacked: boolean;
}

/** Arranges full-size touch targets in columns: beside the donut and no taller than it, or else below it. */
export function getLegendLayout(itemCount: number, chartWidth: number, fontScale: number): LegendLayout {
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(fontScale, 1);
  const oneLineWidth = 2 * minColumnWidth;
  const isBesideDonut = chartWidth - DONUT_SIZE >= oneLineWidth;

  const legendWidth = isBesideDonut
    ? Math.max(chartWidth - DONUT_SIZE - SPACING.sm, oneLineWidth)
    : chartWidth + 2 * LEGEND_ITEM_PADDING;
  const columnCount = isBesideDonut
    ? Math.ceil(itemCount / MAX_ROW_COUNT_BESIDE_DONUT)
    : Math.min(Math.max(Math.floor(legendWidth / minColumnWidth), 1), itemCount);
  const columnWidth = Math.floor(legendWidth / columnCount);

  return { isBesideDonut, columnCount, columnWidth, areItemsStacked: columnWidth < oneLineWidth };
}
