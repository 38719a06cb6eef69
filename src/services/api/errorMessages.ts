import { formatCount } from '../../utils/text';
import { toApiError, type ApiError } from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGES: Partial<Record<ApiError['code'], string>> = {
  offline: 'We can’t reach the bank. Check your connection and try again.',
  timeout: 'This is taking longer than usual. Please try again.',
  cancelled: 'That was interrupted. Please try again.',
  pin_required: 'That was interrupted. Please try again.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  not_found: 'This is no longer available.',
  validation_failed: 'Check the details and try again.',
  invalid_credentials: 'Incorrect user ID or password.',
  incorrect_password: 'Incorrect password.',
  incorrect_pin: 'Incorrect PIN.',
};

/** Describes a failed request in the client's words. */
export function getErrorMessage(error: unknown): string {
  const { code, attemptsRemaining } = toApiError(error);
  const message = MESSAGES[code] ?? DEFAULT_MESSAGE;
  if (attemptsRemaining === undefined) return message;
  return `${message} ${formatCount(attemptsRemaining, 'attempt')} remaining.`;
}
