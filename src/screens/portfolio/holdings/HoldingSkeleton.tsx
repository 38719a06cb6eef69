import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SPACING } from '../../../constants/layout';

const LABEL_WIDTHS = [64, 128, 92, 40, 104];

export function HoldingSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <Skeleton width={48} height={48} />
          <Skeleton width="50%" height={16} />
        </View>
        <Skeleton width="60%" height={30} />
        <Skeleton width="75%" />
      </Card>
      <RowGroup>
        {LABEL_WIDTHS.map((labelWidth) => (
          <View key={labelWidth} style={styles.row}>
            <Skeleton width={labelWidth} />
            <Skeleton width={80} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', gap: SPACING.xxl, padding: SPACING.lg },
  summary: { gap: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.lg },
});
