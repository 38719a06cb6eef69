import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsAmountMasked } from '../../contexts/AmountMaskContext';
import type { ValuePoint } from '../../services/api/api.generated';
import { formatMoney } from '../../utils/money';
import { estimateMaxLabelWidth, listDateLabels, type AxisLabel } from './axisLabels';
import { createDateScale, createValueAxis, getCoordinates, type Coordinate } from './lineGeometry';

export const VALUATION_PLOT_HEIGHT = 168;

export interface ValuationLayout {
  chartWidth: number;
  /** The chart's width less the value labels on its right. */
  plotWidth: number;
  coordinates: Coordinate[];
  positions: number[];
  valueLabels: AxisLabel[];
  dateLabels: AxisLabel[];
}

export function useValuationLayout(
  points: readonly ValuePoint[],
  currency: string,
  chartWidth: number,
): ValuationLayout {
  const { fontScale } = useWindowDimensions();
  const isMasked = useIsAmountMasked();

  return useMemo(() => {
    const { valueScale, ticks } = createValueAxis(points, VALUATION_PLOT_HEIGHT);
    // Grid lines at round values would hint at a masked amount, so they go with their labels.
    const valueLabels = (isMasked ? [] : ticks).map((tick) => ({
      text: formatMoney(String(tick), currency, { notation: 'compact' }),
      position: valueScale(tick),
    }));
    const plotWidth = chartWidth - estimateMaxLabelWidth(valueLabels, fontScale);
    const dateScale = createDateScale(points, plotWidth);
    const coordinates = getCoordinates(points, dateScale, valueScale);
    return {
      chartWidth,
      plotWidth,
      coordinates,
      positions: coordinates.map(({ x }) => x),
      valueLabels,
      dateLabels: listDateLabels(
        points.map(({ date }) => date),
        dateScale,
      ),
    };
  }, [points, currency, chartWidth, fontScale, isMasked]);
}
