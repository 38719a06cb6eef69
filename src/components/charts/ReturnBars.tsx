import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { DURATION_MS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { BAR_PLOT_HEIGHT, type BarLayout } from './barGeometry';

const UNSELECTED_OPACITY = 0.55;
const MAX_CORNER_RADIUS = 3;

interface ReturnBarsProps {
  layout: BarLayout;
  selectedIndex: number;
}

function getCornerRadius(barWidth: number): number {
  return Math.min(barWidth / 4, MAX_CORNER_RADIUS);
}

/** Bars that grow from their baseline when they mount. A column marks the selected one, however short it is. */
export function ReturnBars({ layout, selectedIndex }: ReturnBarsProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scaleY = useSharedValue(isMotionReduced ? 1 : 0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));

  useEffect(() => {
    scaleY.set(withTiming(1, { duration: DURATION_MS.long }));
  }, [scaleY]);

  const selectedBar = layout.bars[selectedIndex];

  return (
    <Animated.View style={[{ transformOrigin: `0px ${Math.round(layout.baselineY)}px` }, scaleStyle]}>
      <Svg width="100%" height={BAR_PLOT_HEIGHT}>
        {selectedBar && (
          <Rect
            x={selectedBar.x}
            width={selectedBar.width}
            height="100%"
            rx={getCornerRadius(selectedBar.width)}
            fill={colors.surfaceMuted}
          />
        )}
        <Line x2="100%" y1={layout.baselineY} y2={layout.baselineY} stroke={colors.border} />
        {layout.bars.map(({ isNegative, ...frame }, index) => (
          <Rect
            key={index}
            testID="return-bar"
            {...frame}
            rx={getCornerRadius(frame.width)}
            fill={isNegative ? colors.negative : colors.positive}
            fillOpacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
