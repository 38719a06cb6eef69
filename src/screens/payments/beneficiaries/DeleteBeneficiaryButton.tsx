import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/common/Button';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { showErrorMessage } from '../../../components/modals/flashMessages';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Beneficiary } from '../../../services/api/api.generated';
import { toApiError } from '../../../services/api/apiError';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { useDeleteBeneficiaryMutation } from '../../../services/api/paymentsApi';

interface DeleteBeneficiaryButtonProps {
  beneficiary: Beneficiary;
  onDeleted: () => void;
}

export function DeleteBeneficiaryButton({
  beneficiary,
  onDeleted,
}: DeleteBeneficiaryButtonProps): ReactElement {
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deleteBeneficiary, { isLoading }] = useDeleteBeneficiaryMutation();

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteBeneficiary(beneficiary.id);
    setIsDialogOpen(false);
    // A repeated request finds the beneficiary already deleted.
    if (!error || toApiError(error).code === 'not_found') onDeleted();
    else showErrorMessage(getErrorMessage(error));
  }

  return (
    <>
      <Button
        label="Delete beneficiary"
        variant="destructiveSecondary"
        isDisabled={isOffline}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon="trash-outline"
        title="Delete this beneficiary?"
        message={`Payments to ${beneficiary.name} that you’ve already submitted will still go ahead.`}
        confirmLabel="Delete"
        isDestructive
        isLoading={isLoading}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
