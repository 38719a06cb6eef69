import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export const CLIENT_DISC_SIZE = 56;

interface ClientCardLayoutProps {
  disc: ReactNode;
  children: ReactNode;
}

export function ClientCardLayout({ disc, children }: ClientCardLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && disc}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the name and two detail lines, so that the rows below do not move when they load.
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
