import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SPACING } from '../../../constants/layout';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useShareDownload } from '../../../hooks/useShareDownload';
import type { Payment } from '../../../services/api/api.generated';
import { isPaymentInProgress } from '../common/isPaymentInProgress';
import { OfflineHint } from '../common/OfflineHint';
import { describeCancellation } from '../common/paymentText';
import { CancelPaymentButton } from './CancelPaymentButton';

interface PaymentActionsProps {
  payment: Payment;
  onPayAgain: () => void;
}

export function PaymentActions({ payment, onPayAgain }: PaymentActionsProps): ReactElement {
  const isOffline = useIsOffline();
  const { shareDownload, isSharing } = useShareDownload();
  const isCancellable = payment.cancellableUntil !== null;

  function shareConfirmation(): void {
    void shareDownload({
      path: `/payments/${payment.id}/confirmation`,
      fileName: `Payment confirmation ${payment.executionDate}`,
      fileType: 'pdf',
    });
  }

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        {payment.status === 'executed' && (
          <Button
            label="Share confirmation"
            icon="share-outline"
            isDisabled={isOffline}
            isLoading={isSharing}
            onPress={shareConfirmation}
            style={styles.button}
          />
        )}
        <Button
          label="Pay again"
          variant="secondary"
          isDisabled={isOffline}
          onPress={onPayAgain}
          style={styles.button}
        />
        {isCancellable && (
          <View style={styles.button}>
            <CancelPaymentButton payment={payment} />
          </View>
        )}
      </View>
      <OfflineHint message="These actions need a connection." />
      {isPaymentInProgress(payment) && (
        <AppText variant="footnote" color="textMuted" align="center">
          {isCancellable
            ? describeCancellation(payment)
            : 'Need to stop it? Contact your relationship manager.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
