import { useState, type ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { FormIntro } from '../../components/forms/FormIntro';
import { PasswordForm } from '../../components/forms/PasswordForm';
import { SignOutDialog } from '../../components/modals/SignOutDialog';

/** The change that a temporary password forces. */
export function PasswordChangeScreen(): ReactElement {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen>
      <BackHeader title="Change password" onBack={() => setIsSignOutOpen(true)} />
      <PasswordForm
        isCurrentPasswordRequired={false}
        intro={
          <FormIntro
            icon="key-outline"
            title="Choose a new password"
            message="A temporary password works only once. Choose your own to carry on."
          />
        }
      />
      <SignOutDialog
        isOpen={isSignOutOpen}
        message="Your temporary password has been used, so you’ll need to request another."
        onCancel={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
