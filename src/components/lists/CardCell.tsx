import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Divider } from './Divider';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that adjacent cells of a virtualised list look like a `RowGroup`. */
export function CardCell({ isFirst, isLast, children }: CardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast ? styles.last : styles.continued]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  // The list rounds cell offsets, so a cell overlaps the next one to leave no seam.
  continued: { paddingBottom: 2, marginBottom: -1 },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
