import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';

interface GroupLabelProps {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Omits the space that separates a group from the one above it. */
  isFirst?: boolean;
}

export function GroupLabel({ label, leading, trailing, isFirst = false }: GroupLabelProps): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.first]}>
      {leading}
      <AppText role="heading" variant="footnote" weight="semibold" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  first: { paddingTop: 0 },
  label: { flexGrow: 1, maxWidth: '100%' },
});
