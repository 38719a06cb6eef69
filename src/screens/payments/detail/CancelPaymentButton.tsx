import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { showErrorMessage, showSuccessMessage } from '../../../components/modals/flashMessages';
import { useMoneyFormatter } from '../../../contexts/AmountMaskContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Payment } from '../../../services/api/api.generated';
import { toApiError } from '../../../services/api/apiError';
import { useCancelPaymentMutation } from '../../../services/api/paymentsApi';

function describeFailure(error: unknown): string {
  return toApiError(error).code === 'invalid_transition'
    ? 'It’s too late to cancel this payment. To stop it, contact your relationship manager.'
    : 'We couldn’t confirm the cancellation. Check the status, then try again.';
}

export function CancelPaymentButton({ payment }: { payment: Payment }): ReactElement {
  const isOffline = useIsOffline();
  const formatAmount = useMoneyFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [cancelPayment, { isLoading }] = useCancelPaymentMutation();
  if (isOffline && isDialogOpen) setIsDialogOpen(false);

  async function confirmCancellation(): Promise<void> {
    const { error } = await cancelPayment(payment.id);
    setIsDialogOpen(false);
    if (error) showErrorMessage(describeFailure(error));
    else showSuccessMessage('Payment cancelled');
  }

  return (
    <>
      <Button
        label="Cancel payment"
        variant="destructiveSecondary"
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon="close-circle-outline"
        title="Cancel this payment?"
        message={`We won’t send ${formatAmount(payment.amount, payment.currency)} to ${payment.beneficiary.name}, and the cash will be available again.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep payment"
        isDestructive
        isLoading={isLoading}
        onConfirm={confirmCancellation}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
