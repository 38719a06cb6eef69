import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.55;

interface SkeletonGroupProps {
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its placeholder shapes, and presents them to a screen reader as one progress indicator. */
export function SkeletonGroup({
  accessibilityLabel = 'Loading',
  style,
  children,
}: SkeletonGroupProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-busy
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
