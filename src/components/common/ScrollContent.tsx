import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => unknown;
}

/** The scrolling body of a screen, inside the gutter. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
