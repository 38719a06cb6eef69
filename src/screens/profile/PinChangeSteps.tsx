import { useState, type ReactElement } from 'react';

import { NewPinPrompt } from '../../components/forms/NewPinPrompt';
import { PinPrompt } from '../../components/forms/PinPrompt';
import { useChangeCredentialMutation, useSubmitPinMutation } from '../../services/api/api.generated';
import { toApiError, type ApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { isOutcomeUnknown } from '../../services/api/isOutcomeUnknown';

const FIRST_PROMPT = { title: 'Change your PIN', message: 'First, enter your current PIN' };
const UNCONFIRMED_PROMPT = {
  title: 'Check your PIN',
  message: 'We couldn’t confirm the change. Enter your new PIN or, if that fails, your old one.',
};

/** A PIN that was just verified is incorrect only if an earlier request has already replaced it. */
function mayPinHaveChanged(error: ApiError): boolean {
  return isOutcomeUnknown(error) || error.code === 'incorrect_pin';
}

interface PinChangeStepsProps {
  onChanged: () => void;
  onCancel: () => void;
}

/** Verifies the current PIN at once, so that a wrong one is reported before the new one is typed twice. */
export function PinChangeSteps({ onChanged, onCancel }: PinChangeStepsProps): ReactElement {
  const [submitPin] = useSubmitPinMutation();
  const [changeCredential] = useChangeCredentialMutation();
  const [currentPin, setCurrentPin] = useState<string>();
  const [unconfirmedPin, setUnconfirmedPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const actions = [{ label: 'Cancel', onPress: onCancel }];

  async function verifyCurrentPin(pin: string): Promise<boolean> {
    const { error } = await submitPin({ pin });
    setErrorMessage(error ? getErrorMessage(error) : null);
    if (error) return false;

    if (pin === unconfirmedPin) onChanged();
    else setCurrentPin(pin);
    return true;
  }

  async function saveNewPin(pin: string): Promise<{ error?: unknown }> {
    const result = await changeCredential({ kind: 'pin', currentCredential: currentPin, newCredential: pin });
    if (!result.error) {
      onChanged();
    } else if (mayPinHaveChanged(toApiError(result.error))) {
      setUnconfirmedPin(pin);
      setCurrentPin(undefined);
    }
    return result;
  }

  if (currentPin !== undefined) {
    return <NewPinPrompt title="Choose a new PIN" onSave={saveNewPin} actions={actions} />;
  }
  return (
    <PinPrompt
      {...(unconfirmedPin === undefined ? FIRST_PROMPT : UNCONFIRMED_PROMPT)}
      error={errorMessage}
      onSubmit={verifyCurrentPin}
      actions={actions}
    />
  );
}
