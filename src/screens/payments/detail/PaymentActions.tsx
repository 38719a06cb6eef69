import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { SPACING } from '../../../constants/layout';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useShareDownload } from '../../../hooks/useShareDownload';
import type { Payment } from '../../../services/api/api.generated';
import { OfflineHint } from '../common/OfflineHint';
import { CancelPaymentButton } from './CancelPaymentButton';

interface PaymentActionsProps {
  payment: Payment;
  onPayAgain: () => void;
}

export function PaymentActions({ payment, onPayAgain }: PaymentActionsProps): ReactElement {
  const isOffline = useIsOffline();
  const { shareDownload, isSharing } = useShareDownload();

  function shareConfirmation(): void {
    void shareDownload({
      path: `/payments/${payment.id}/confirmation`,
      fileName: `Payment confirmation ${payment.executionDate}`,
      fileType: 'pdf',
    });
  }

  return (
    <View style={styles.actions}>
      <OfflineHint message="These actions need a connection." />
      {payment.status === 'executed' && (
        <Button
          label="Share confirmation"
          icon="share-outline"
          isDisabled={isOffline}
          isLoading={isSharing}
          onPress={shareConfirmation}
        />
      )}
      <Button
        label="Pay again"
        icon="repeat-outline"
        variant="secondary"
        isDisabled={isOffline}
        onPress={onPayAgain}
      />
      {payment.cancellableUntil !== null && <CancelPaymentButton payment={payment} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
