import { useState, type ReactElement } from 'react';

import { NewPinPrompt } from '../../components/forms/NewPinPrompt';
import { SignOutDialog } from '../../components/modals/SignOutDialog';
import { useChangeCredentialMutation } from '../../services/api/api.generated';

/** The change that a temporary PIN forces. */
export function PinChangeScreen(): ReactElement {
  const [changeCredential] = useChangeCredentialMutation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <NewPinPrompt
        title="Choose a new PIN"
        onSave={(pin) => changeCredential({ kind: 'pin', newCredential: pin })}
        actions={[{ label: 'Sign out', onPress: () => setIsSignOutOpen(true) }]}
      />
      <SignOutDialog
        isOpen={isSignOutOpen}
        message="Your temporary PIN has been used, so you’ll need to request another."
        onCancel={() => setIsSignOutOpen(false)}
      />
    </>
  );
}
