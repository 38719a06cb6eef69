import { useId, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinate } from './lineGeometry';
import { useAnimatedCoordinates } from './useAnimatedCoordinates';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ValueLineProps {
  coordinates: readonly Coordinate[];
  plotHeight: number;
}

/** The SVG shapes of a line: a fading fill, the stroke, and a dot on the last point. */
export function ValueLine({ coordinates, plotHeight }: ValueLineProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedCoordinates = useAnimatedCoordinates(coordinates);

  // These callbacks are worklets, which cannot call d3 on a device.
  const linePath = useDerivedValue(() => {
    const vertices = animatedCoordinates.get().map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
    return `M${vertices.join('L')}`;
  });
  const lineProps = useAnimatedProps(() => ({ d: linePath.get() }));
  const fillProps = useAnimatedProps(() => {
    const startX = animatedCoordinates.get()[0]?.x;
    return { d: `${linePath.get()}V${plotHeight}H${startX}Z` };
  });
  const dotProps = useAnimatedProps(() => {
    const lastCoordinate = animatedCoordinates.get().at(-1);
    return { cx: lastCoordinate?.x, cy: lastCoordinate?.y };
  });

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.chartFill} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.chartFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={fillProps} fill={`url(#${gradientId})`} />
      <AnimatedPath
        testID="value-line"
        animatedProps={lineProps}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <AnimatedCircle
        testID="last-point-dot"
        animatedProps={dotProps}
        r={5}
        fill={colors.chartLine}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}
