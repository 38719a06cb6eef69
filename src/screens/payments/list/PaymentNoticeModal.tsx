import type { ReactElement } from 'react';
import { View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Portal } from '../../../components/modals/Portal';
import { DURATION_MS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useGetProfileQuery } from '../../../services/api/api.generated';
import { useMarkPaymentNoticeSeenMutation } from '../../../services/api/paymentsApi';
import { PaymentNoticeCard } from './PaymentNoticeCard';

/** react-native-animatable replaces a duration of 0 with its default of one second. */
const REDUCED_MOTION_DURATION_MS = 1;

/** Shows the notice that the client has not dismissed yet. It waits for a connection, which Dismiss needs. */
export function PaymentNoticeModal(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const isOffline = useIsOffline();
  const durationMs = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : DURATION_MS.medium;
  const notice = useGetProfileQuery().data?.paymentNotice;
  const [markNoticeSeen, { originalArgs: dismissal }] = useMarkPaymentNoticeSeenMutation();

  if (!notice || notice.version === dismissal?.version || isOffline) return null;
  const dismissNotice = (): void => void markNoticeSeen({ version: notice.version });

  return (
    <Portal>
      <Modal
        isVisible
        // Keeps the notice in the view tree. A native modal would stay above PIN entry.
        coverScreen={false}
        deviceWidth={width}
        deviceHeight={height}
        animationIn="fadeIn"
        animationInTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        // The default backdrop is a touchable, and a tap outside does not dismiss the notice.
        customBackdrop={<View style={styles.backdrop} />}
        backdropOpacity={1}
        onBackButtonPress={dismissNotice}
        style={{
          marginHorizontal: SPACING.xl,
          marginTop: insets.top + SPACING.xl,
          marginBottom: insets.bottom + SPACING.xl,
        }}
      >
        <PaymentNoticeCard notice={notice} onDismiss={dismissNotice} />
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
