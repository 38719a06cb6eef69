import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

/** The Wrenfield mark, for use on the gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 64 64"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d="M10 56V30a22 22 0 0 1 44 0v26z" stroke={colors.logoGold} strokeWidth={2} />
      <Path d="M19 28l6.5 18L32 31l6.5 15L45 28" stroke={colors.onGradient} strokeWidth={3} />
    </Svg>
  );
}
