import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SPACING } from '../../../constants/layout';

const ROW_COUNT = 4;

export function PaymentSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      <RowGroup>
        <View style={styles.headline}>
          <Skeleton width={160} height={28} />
          <Skeleton width={120} />
        </View>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={72} />
            <Skeleton width={128} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACING.lg },
  headline: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: SPACING.lg },
});
