import type { ApiError } from '../../../services/api/apiError';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { isOutcomeUnknown } from '../../../services/api/isOutcomeUnknown';
import { formatMoney } from '../../../utils/money';

export type Submission =
  | { step: 'enteringPin'; error?: string }
  | { step: 'sending' }
  /** The request got no answer, so the payment may or may not exist. */
  | { step: 'checking' }
  /** After such a request, the server still holds a draft. */
  | { step: 'notReceived' }
  | { step: 'refused'; reason: string };

const REASONS_BY_FIELD: Record<string, string> = {
  cashAccountId: 'This account is no longer open. Choose another one.',
  executionDate: 'The execution date has now passed. Choose a new one.',
  currency: 'We have no current rate for this currency. Choose another one.',
};

export function createFundsRefusal(availableCash: string | null, currency: string): Submission {
  return {
    step: 'refused',
    reason: `Your available cash is now ${formatMoney(availableCash, currency)}, which doesn’t cover it.`,
  };
}

export function interpretSubmissionError(error: ApiError, debitCurrency: string): Submission {
  if (isOutcomeUnknown(error)) return { step: 'checking' };
  switch (error.code) {
    case 'insufficient_funds':
      return createFundsRefusal(error.availableCash ?? null, debitCurrency);
    case 'draft_expired':
    case 'not_found':
      return {
        step: 'refused',
        reason: 'This review has expired. Choose Edit payment, then Next.',
      };
    case 'validation_failed': {
      const reason = error.fieldErrors?.map(({ field }) => REASONS_BY_FIELD[field]).find(Boolean);
      return { step: 'refused', reason: reason ?? getErrorMessage(error) };
    }
    default:
      return { step: 'enteringPin', error: getErrorMessage(error) };
  }
}
