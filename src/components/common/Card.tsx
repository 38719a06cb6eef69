import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** Adds the shadow of a card that overlaps the header band. */
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isRaised && styles.raised, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  raised: { boxShadow: `0 8px 20px ${colors.shadow}` },
}));
