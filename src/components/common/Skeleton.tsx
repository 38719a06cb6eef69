import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape, for use inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = RADIUS.pill,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }, style]} />
  );
}
