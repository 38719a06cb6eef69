import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconDisc } from '../../components/common/IconDisc';
import { TextLink } from '../../components/common/TextLink';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CLIENT_DISC_SIZE, ClientCardLayout } from './ClientCardLayout';

const ERROR_TITLE = 'We couldn’t load your details';

export function ClientDetailsFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOffline = useIsOffline();
  useAnnouncement(isOffline ? null : ERROR_TITLE);

  if (isOffline) {
    return (
      <ClientCardLayout
        disc={<IconDisc icon="cloud-offline-outline" tone="warning" size={CLIENT_DISC_SIZE} />}
      >
        <AppText weight="semibold">You’re offline</AppText>
        <AppText variant="footnote" color="textMuted">
          Your details will load as soon as you’re back online.
        </AppText>
      </ClientCardLayout>
    );
  }

  return (
    <ClientCardLayout disc={<IconDisc icon="alert-circle-outline" tone="negative" size={CLIENT_DISC_SIZE} />}>
      <AppText role="alert" weight="semibold">
        {ERROR_TITLE}
      </AppText>
      <TextLink label="Retry" onPress={onRetry} style={styles.retry} />
    </ClientCardLayout>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
