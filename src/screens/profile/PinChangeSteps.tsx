import { useState, type ReactElement } from 'react';

import { NewPinPrompt } from '../../components/forms/NewPinPrompt';
import { PinPrompt } from '../../components/forms/PinPrompt';
import { useChangeCredentialMutation, useSubmitPinMutation } from '../../services/api/api.generated';
import { getErrorMessage } from '../../services/api/errorMessages';

interface PinChangeStepsProps {
  onChanged: () => void;
  onCancel: () => void;
}

/** Verifies the current PIN at once, so that a wrong one is reported before the new one is typed twice. */
export function PinChangeSteps({ onChanged, onCancel }: PinChangeStepsProps): ReactElement {
  const [submitPin] = useSubmitPinMutation();
  const [changeCredential] = useChangeCredentialMutation();
  const [currentPin, setCurrentPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const actions = [{ label: 'Cancel', onPress: onCancel }];

  async function verifyCurrentPin(pin: string): Promise<boolean> {
    const { error } = await submitPin({ pin });
    if (error) setErrorMessage(getErrorMessage(error));
    else setCurrentPin(pin);
    return !error;
  }

  async function saveNewPin(pin: string): Promise<{ error?: unknown }> {
    const result = await changeCredential({ kind: 'pin', currentCredential: currentPin, newCredential: pin });
    if (!result.error) onChanged();
    return result;
  }

  if (currentPin !== undefined) {
    return <NewPinPrompt title="Choose a new PIN" onSave={saveNewPin} actions={actions} />;
  }
  return (
    <PinPrompt
      title="Change your PIN"
      message="First, enter your current PIN"
      error={errorMessage}
      onSubmit={verifyCurrentPin}
      actions={actions}
    />
  );
}
