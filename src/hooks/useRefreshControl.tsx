import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { ColorName } from '../constants/colors';
import { useTheme } from '../contexts/ThemeContext';

/** Returns a pull-to-refresh control that spins until the result of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  tintColor: ColorName = 'textMuted',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors[tintColor]}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
