import type { ReactElement } from 'react';

import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/common/Screen';
import { FormIntro } from '../../components/forms/FormIntro';
import { PasswordForm } from '../../components/forms/PasswordForm';
import { showSuccessMessage } from '../../components/modals/flashMessages';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { ProfileScreenProps } from '../../types/mainTabNavigation';

export function ChangePasswordScreen({ navigation }: ProfileScreenProps<'ChangePassword'>): ReactElement {
  const isLocked = useIsLocked();

  function finishChange(): void {
    showSuccessMessage('Your password has been changed');
    navigation.popTo('Profile');
  }

  return (
    <Screen>
      <BackHeader title="Change password" onBack={navigation.goBack} />
      {/* The form unmounts while the app is locked, which discards the typed passwords. */}
      {!isLocked && (
        <PasswordForm
          isCurrentPasswordRequired
          intro={
            <FormIntro
              icon="key-outline"
              title="Choose a new password"
              message="You’ll stay signed in here, and be signed out on any other device."
            />
          }
          onChanged={finishChange}
        />
      )}
    </Screen>
  );
}
