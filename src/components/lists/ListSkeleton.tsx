import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { RowGroup } from './RowGroup';

interface ListSkeletonProps {
  rowCount?: number;
  hasDiscs?: boolean;
  /** Omits the gutter, for use inside content that already has one. */
  isInline?: boolean;
}

export function ListSkeleton({
  rowCount = 7,
  hasDiscs = true,
  isInline = false,
}: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={!isInline && styles.screen}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasDiscs && <Skeleton width={40} height={40} />}
            <View style={styles.texts}>
              <Skeleton width="75%" />
              <Skeleton width="48%" height={10} />
            </View>
            <Skeleton width={72} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
});
