import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_PLOT_HEIGHT } from '../../components/charts/barGeometry';
import { VALUATION_PLOT_HEIGHT } from '../../components/charts/useValuationLayout';
import { Card } from '../../components/common/Card';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { RADIUS, SPACING } from '../../constants/layout';
import { PeriodCard } from './PeriodCard';
import type { PeriodChipsProps } from './PeriodChips';

/** The shape of the charts. The period chips need no data, so they already work. */
export function HistorySkeleton(chipsProps: PeriodChipsProps): ReactElement {
  return (
    <View style={styles.screen}>
      <PeriodCard {...chipsProps}>
        <SkeletonGroup accessibilityLabel="Loading charts" style={styles.shapes}>
          <Skeleton width={96} />
          <Skeleton width={180} height={24} />
          <Skeleton height={VALUATION_PLOT_HEIGHT} radius={RADIUS.control} />
        </SkeletonGroup>
      </PeriodCard>
      <Card aria-hidden>
        <SkeletonGroup style={styles.shapes}>
          <Skeleton width={150} height={14} />
          <Skeleton height={BAR_PLOT_HEIGHT} radius={RADIUS.control} />
        </SkeletonGroup>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', gap: SPACING.md, padding: SPACING.lg },
  shapes: { gap: SPACING.lg },
});
