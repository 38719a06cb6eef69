import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';

/** Sets the status bar's style only while its screen is focused, since other screens stay mounted. */
export function FocusedStatusBar({ isOnGradient = false }: { isOnGradient?: boolean }): ReactElement | null {
  const { scheme } = useTheme();
  const isFocused = useIsScreenFocused();
  return isFocused ? <StatusBar style={isOnGradient || scheme === 'dark' ? 'light' : 'dark'} /> : null;
}
