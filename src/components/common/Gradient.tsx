import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { FocusedStatusBar } from './FocusedStatusBar';

const START_POINT = { x: 0.42, y: 0 };
const END_POINT = { x: 0.58, y: 1 };

/** The brand gradient. It always lies under the status bar, so it also makes that light. */
export function Gradient({ children, ...gradientProps }: Omit<LinearGradientProps, 'colors'>): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={START_POINT}
      end={END_POINT}
      {...gradientProps}
    >
      <FocusedStatusBar isOnGradient />
      {children}
    </LinearGradient>
  );
}
