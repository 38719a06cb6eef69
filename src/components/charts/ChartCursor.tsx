import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Coordinate } from './lineGeometry';

const DOT_SIZE = 14;

interface ChartCursorProps extends Coordinate {
  height: number;
}

/** A vertical rule with a dot. It lies over the SVG, which a change to any of its shapes would redraw whole. */
export function ChartCursor({ x, y, height }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="chart-cursor" style={[styles.cursor, { height, transform: [{ translateX: x }] }]}>
      <View style={styles.rule} />
      <View style={[styles.dot, { transform: [{ translateY: y }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: { position: 'absolute', top: 0, left: -DOT_SIZE / 2, width: DOT_SIZE, alignItems: 'center' },
  rule: { flex: 1, width: 1, backgroundColor: colors.inputBorder },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    backgroundColor: colors.chartLine,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
