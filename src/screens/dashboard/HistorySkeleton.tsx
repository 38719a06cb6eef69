import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_PLOT_HEIGHT } from '../../components/charts/barGeometry';
import { VALUATION_PLOT_HEIGHT } from '../../components/charts/useValuationLayout';
import { Card } from '../../components/common/Card';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { RADIUS, SPACING } from '../../constants/layout';

export function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading charts" style={styles.screen}>
      <Card style={styles.card}>
        <Skeleton width={96} />
        <Skeleton width={180} height={24} />
        <Skeleton height={VALUATION_PLOT_HEIGHT} radius={RADIUS.control} />
        <Skeleton height={30} />
      </Card>
      <Card style={styles.card}>
        <Skeleton width={150} height={14} />
        <Skeleton height={BAR_PLOT_HEIGHT} radius={RADIUS.control} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', gap: SPACING.md, padding: SPACING.lg },
  card: { gap: SPACING.lg },
});
