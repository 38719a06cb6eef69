import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/common/Skeleton';
import { SkeletonGroup } from '../../../components/common/SkeletonGroup';
import { RADIUS, SIZES, SPACING } from '../../../constants/layout';

const PICKER_COUNT = 2;
const FIELD_COUNT = 3;

export function PaymentFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.screen}>
      {Array.from({ length: PICKER_COUNT }, (_, index) => (
        <Card key={index} style={styles.picker}>
          <Skeleton width={40} height={40} />
          <Skeleton width="55%" />
        </Card>
      ))}
      <Card style={styles.fields}>
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <View key={index} style={styles.field}>
            <Skeleton width={80} />
            <Skeleton height={SIZES.input} radius={RADIUS.control} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', gap: SPACING.xl, padding: SPACING.lg },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fields: { gap: SPACING.lg },
  field: { gap: SPACING.sm },
});
