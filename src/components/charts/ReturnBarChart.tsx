import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { PercentText } from '../common/PercentText';
import { getBarLayout } from './barGeometry';
import { describeReturn, describeReturns } from './chartSummaries';
import { ChartTouchArea } from './ChartTouchArea';
import type { PeriodReturn } from './chartTypes';
import { HorizontalAxis } from './HorizontalAxis';
import { ReturnBars } from './ReturnBars';
import { useChartWidth } from './useChartWidth';

/** Fits the title beside the widest readout. A header that wrapped by itself would move the plot mid-drag. */
const MIN_ONE_LINE_HEADER_WIDTH = 290;

interface ReturnBarChartProps {
  title: string;
  /** At least one return, oldest first. */
  returns: readonly PeriodReturn[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A bar for each return, under a title and a readout of the selected one. */
export function ReturnBarChart({
  title,
  returns,
  selectedIndex,
  onSelect,
}: ReturnBarChartProps): ReactElement | null {
  const [width, handleLayout] = useChartWidth();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => getBarLayout(returns, width), [returns, width]);

  const selectedReturn = returns[selectedIndex];
  if (!selectedReturn) return null;

  return (
    <View onLayout={handleLayout} style={styles.chart}>
      <View style={width >= MIN_ONE_LINE_HEADER_WIDTH * fontScale && styles.oneLineHeader}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted" isTabular>
          {selectedReturn.label}{' '}
          <PercentText percent={selectedReturn.returnPercent} isChange variant="footnote" weight="semibold" />
        </AppText>
      </View>
      <ChartTouchArea
        positions={layout.positions}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        accessibilityLabel={`${title}. ${describeReturns(returns)}`}
        accessibilityValueText={describeReturn(selectedReturn)}
      >
        {/* A range with another start remounts the bars, which replays their animation. */}
        <ReturnBars key={returns[0]?.label} layout={layout} selectedIndex={selectedIndex} />
        <HorizontalAxis labels={layout.axisLabels} width={width} gap={SPACING.sm} />
      </ChartTouchArea>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  oneLineHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
