import { useState, type ReactElement } from 'react';

import { PinPrompt } from '../../components/forms/PinPrompt';
import { SignOutDialog } from '../../components/modals/SignOutDialog';
import { getErrorMessage } from '../../services/api/errorMessages';
import { verifyPin } from '../../store/authThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPinCheckedOffline } from '../../store/selectors';
import type { PinReason } from '../../store/sessionSlice';
import type { RootState } from '../../store/storeTypes';
import type { AuthScreenProps } from '../../types/authNavigation';

const PROMPT_MESSAGES: Record<PinReason, string> = {
  sign_in: 'One more step to sign in',
  recovery: 'Use the temporary PIN from the e-mail',
  idle: 'Locked after 5 minutes without activity',
  reconnection: 'Back online. Unlock the latest figures.',
};

function selectPromptMessage(state: RootState): string {
  if (selectIsPinCheckedOffline(state)) return 'Offline. Unlock your saved figures.';
  return PROMPT_MESSAGES[state.session.pinReason];
}

export function PinEntryScreen({ navigation }: AuthScreenProps<'AuthStep'>): ReactElement {
  const dispatch = useAppDispatch();
  const externalId = useAppSelector(({ session }) => session.externalId);
  const message = useAppSelector(selectPromptMessage);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  async function submitPin(pin: string): Promise<boolean> {
    const error = await dispatch(verifyPin(pin));
    setErrorMessage(error && getErrorMessage(error));
    return error === null;
  }

  function openRecovery(): void {
    navigation.navigate('Recovery', { externalId, kind: 'pin', isLockedOut: false });
  }

  return (
    <>
      <PinPrompt
        title="Enter your PIN"
        message={message}
        error={errorMessage}
        onSubmit={submitPin}
        actions={[
          { label: 'Forgot PIN', onPress: openRecovery },
          { label: 'Sign out', onPress: () => setIsSignOutOpen(true) },
        ]}
      />
      <SignOutDialog isOpen={isSignOutOpen} onCancel={() => setIsSignOutOpen(false)} />
    </>
  );
}
