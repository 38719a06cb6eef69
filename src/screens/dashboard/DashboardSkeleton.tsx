import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPARKLINE_HEIGHT } from '../../components/charts/Sparkline';
import { Card } from '../../components/common/Card';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { RADIUS, SPACING } from '../../constants/layout';
import { QuickActions } from './QuickActions';

const PERIOD_COUNT = 3;

/** The Dashboard's shape. The quick actions need no data, so they already work. */
export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Card isRaised>
        <SkeletonGroup accessibilityLabel="Loading your dashboard" style={styles.summary}>
          <Skeleton width={80} />
          <Skeleton width={210} height={34} radius={RADIUS.control} />
          <Skeleton width={130} height={10} />
          <Skeleton height={SPARKLINE_HEIGHT} radius={RADIUS.control} />
          <View style={styles.periods}>
            {Array.from({ length: PERIOD_COUNT }, (_, index) => (
              <View key={index} style={styles.period}>
                <Skeleton width={64} height={10} />
                <Skeleton width={52} height={14} />
                <Skeleton width={56} height={10} />
              </View>
            ))}
          </View>
        </SkeletonGroup>
      </Card>
      <QuickActions />
      <SectionTitle title="Portfolios" />
      <ListSkeleton rowCount={3} hasDiscs={false} isInline />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  periods: { alignSelf: 'stretch', flexDirection: 'row' },
  period: { flex: 1, alignItems: 'center', gap: SPACING.sm },
});
