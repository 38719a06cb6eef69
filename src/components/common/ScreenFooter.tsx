import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** Pins a screen's main buttons above the home indicator, or above the keyboard while that is open. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.md) }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
