import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useLeaveGuard } from './useLeaveGuard';

interface DiscardDialogProps {
  title: string;
  hasChanges: boolean;
}

/** Asks before the client leaves a form that has changes. */
export function DiscardDialog({ title, hasChanges }: DiscardDialogProps): ReactElement {
  const leaveGuard = useLeaveGuard(hasChanges);
  return (
    <ConfirmDialog
      {...leaveGuard}
      icon="create-outline"
      title={title}
      message="What you’ve entered won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
