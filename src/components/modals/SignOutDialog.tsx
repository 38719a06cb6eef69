import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/useSignOut';
import { ConfirmDialog } from './ConfirmDialog';

interface SignOutDialogProps {
  isOpen: boolean;
  /** What signing out at this point means for the client. */
  message?: string;
  onCancel: () => void;
}

export function SignOutDialog({
  message = 'This removes your saved figures from this phone. You’ll need your password to sign in again.',
  ...dialogProps
}: SignOutDialogProps): ReactElement {
  const signOut = useSignOut();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="log-out-outline"
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={signOut}
    />
  );
}
