import { useState, type ReactElement } from 'react';

import { toApiError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { findPinViolation } from '../../utils/credentialRules';
import { PinPrompt, type PinPromptAction } from './PinPrompt';

const VIOLATION_MESSAGES = new Map([
  ['repeated_digit', 'Avoid the same digit throughout.'],
  ['sequence', 'Avoid a sequence of digits.'],
  ['unchanged', 'Choose a PIN that differs from your last one.'],
]);

function getRefusalMessage(error: unknown): string {
  const [fieldError] = toApiError(error).fieldErrors ?? [];
  return VIOLATION_MESSAGES.get(fieldError?.code ?? '') ?? getErrorMessage(error);
}

interface NewPinPromptProps {
  title: string;
  /** Sends the confirmed PIN, and resolves to the mutation's result. */
  onSave: (pin: string) => Promise<{ error?: unknown }>;
  actions: PinPromptAction[];
}

/** Asks for a new PIN twice. Any refusal returns to the first entry. */
export function NewPinPrompt({ title, onSave, actions }: NewPinPromptProps): ReactElement {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function refusePin(message: string): boolean {
    setChosenPin(null);
    setErrorMessage(message);
    return false;
  }

  function choosePin(pin: string): boolean {
    const violationMessage = VIOLATION_MESSAGES.get(findPinViolation(pin) ?? '');
    if (violationMessage !== undefined) return refusePin(violationMessage);

    setChosenPin(pin);
    setErrorMessage(null);
    return true;
  }

  async function confirmPin(pin: string): Promise<boolean> {
    if (pin !== chosenPin) return refusePin('Those PINs didn’t match. Please start again.');

    const { error } = await onSave(pin);
    return error ? refusePin(getRefusalMessage(error)) : true;
  }

  const step =
    chosenPin === null
      ? { title, message: 'Six digits that only you know', onSubmit: choosePin }
      : { title: 'Confirm your PIN', message: 'Enter the same six digits again', onSubmit: confirmPin };
  return <PinPrompt {...step} error={errorMessage} actions={actions} />;
}
