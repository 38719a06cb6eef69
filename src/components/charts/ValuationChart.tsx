import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import type { ValuePoint } from '../../services/api/api.generated';
import { ChartCursor } from './ChartCursor';
import { describePoint, describePoints } from './chartSummaries';
import { ChartTouchArea } from './ChartTouchArea';
import { useChartWidth } from './useChartWidth';
import { useSelectedIndex } from './useSelectedIndex';
import { useValuationLayout, VALUATION_PLOT_HEIGHT } from './useValuationLayout';
import { ValuationPlot } from './ValuationPlot';

interface ValuationChartProps {
  /** At least one point, oldest first. */
  points: readonly ValuePoint[];
  currency: string;
  /** Draws the selected point above the plot. The last point is selected until a touch moves the cursor. */
  renderReadout: (point: ValuePoint) => ReactNode;
}

export function ValuationChart({
  points,
  currency,
  renderReadout,
}: ValuationChartProps): ReactElement | null {
  const lastIndex = points.length - 1;
  const [selectedIndex, selectIndex] = useSelectedIndex(points, lastIndex);
  const [width, handleLayout] = useChartWidth();
  const layout = useValuationLayout(points, currency, width);
  const formatAmount = useSpokenMoneyFormatter(currency);
  const summary = useMemo(() => describePoints(points, formatAmount), [points, formatAmount]);

  const selectedPoint = points[selectedIndex];
  const cursorCoordinate = layout.coordinates[selectedIndex];
  if (!selectedPoint || !cursorCoordinate) return null;

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      {renderReadout(selectedPoint)}
      <ChartTouchArea
        positions={layout.positions}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
        accessibilityLabel={`Value over time. ${summary}`}
        accessibilityValueText={describePoint(selectedPoint, formatAmount)}
      >
        <ValuationPlot layout={layout} />
        {selectedIndex !== lastIndex && <ChartCursor {...cursorCoordinate} height={VALUATION_PLOT_HEIGHT} />}
      </ChartTouchArea>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
});
