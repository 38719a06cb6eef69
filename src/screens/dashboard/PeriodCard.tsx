import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { SIZES, SPACING } from '../../constants/layout';
import { HISTORY_PERIODS } from './historyPeriods';
import { PeriodChips, type PeriodChipsProps } from './PeriodChips';

/** The chips' touch targets, and the screen's gutter and the card's border and padding on both sides. */
const MIN_WIDTH_WITH_GUTTER = HISTORY_PERIODS.length * SIZES.touchTarget + 2 * (SPACING.lg + 1 + SPACING.xs);

interface PeriodCardProps extends PeriodChipsProps {
  children?: ReactNode;
}

/** A screen's first card, which ends in the period chips. In a narrow window it takes the gutter to fit them. */
export function PeriodCard({ children, ...chipsProps }: PeriodCardProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Card style={[styles.card, width < MIN_WIDTH_WITH_GUTTER && styles.withoutGutter]}>
      {children !== undefined && <View style={styles.content}>{children}</View>}
      <PeriodChips {...chipsProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  withoutGutter: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
  },
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
