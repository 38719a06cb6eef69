import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { SPACING } from '../../constants/layout';
import { CLIENT_DISC_SIZE, ClientCardLayout } from './ClientCardLayout';

export function ClientDetailsSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading your details">
      <ClientCardLayout disc={<Skeleton width={CLIENT_DISC_SIZE} height={CLIENT_DISC_SIZE} />}>
        <Skeleton width="58%" height={16} />
        <Skeleton width="36%" height={10} style={styles.detail} />
        <Skeleton width="68%" height={10} style={styles.detail} />
      </ClientCardLayout>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: SPACING.sm },
});
