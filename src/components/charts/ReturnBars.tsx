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

/** Bars that grow from their baseline when they mount. */
export function ReturnBars({ layout, selectedIndex }: ReturnBarsProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scaleY = useSharedValue(isMotionReduced ? 1 : 0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));

  useEffect(() => {
    scaleY.set(withTiming(1, { duration: DURATION_MS.long }));
  }, [scaleY]);

  return (
    <Animated.View style={[{ transformOrigin: `0px ${Math.round(layout.baselineY)}px` }, scaleStyle]}>
      <Svg width="100%" height={BAR_PLOT_HEIGHT}>
        <Line x2="100%" y1={layout.baselineY} y2={layout.baselineY} stroke={colors.border} />
        {layout.bars.map(({ isNegative, ...frame }, index) => (
          <Rect
            key={index}
            testID="return-bar"
            {...frame}
            rx={Math.min(frame.width / 4, MAX_CORNER_RADIUS)}
            fill={isNegative ? colors.negative : colors.positive}
            fillOpacity={index === selectedIndex ? 1 : UNSELECTED_OPACITY}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
