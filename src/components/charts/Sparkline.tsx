import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SPACING } from '../../constants/layout';
import { useSpokenMoneyFormatter } from '../../hooks/useSpokenMoneyFormatter';
import type { ValuePoint } from '../../services/api/api.generated';
import { AppText } from '../common/AppText';
import { describePoints } from './chartSummaries';
import { createDateScale, createValueScale, getCoordinates } from './lineGeometry';
import { useChartWidth } from './useChartWidth';
import { ValueLine } from './ValueLine';

export const SPARKLINE_HEIGHT = 80;

interface SparklineProps {
  /** At least one point, oldest first. */
  points: readonly ValuePoint[];
  currency: string;
}

/** A small line without axes or a cursor. */
export function Sparkline({ points, currency }: SparklineProps): ReactElement {
  const [width, handleLayout] = useChartWidth();
  const formatAmount = useSpokenMoneyFormatter(currency);
  const coordinates = useMemo(
    () => getCoordinates(points, createDateScale(points, width), createValueScale(points, SPARKLINE_HEIGHT)),
    [points, width],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Value trend. ${describePoints(points, formatAmount)}`}
      onLayout={handleLayout}
    >
      <Svg width="100%" height={SPARKLINE_HEIGHT}>
        <ValueLine coordinates={coordinates} plotHeight={SPARKLINE_HEIGHT} />
      </Svg>
      {points.length === 1 && (
        <AppText variant="caption" color="textMuted" align="center" style={styles.caption}>
          Your history starts here
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Moves the caption to just under the dot, which is at half height and 3 points left of center.
  caption: { marginTop: SPACING.md - SPARKLINE_HEIGHT / 2, marginRight: 6, marginBottom: SPACING.sm },
});
