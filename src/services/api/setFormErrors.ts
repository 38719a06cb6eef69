import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { toApiError } from './apiError';
import { getErrorMessage } from './errorMessages';

/** For each field, one message or a message per error code. */
type FieldMessages<Values extends FieldValues> = Partial<
  Record<FieldPath<Values>, string | Record<string, string>>
>;

/** Puts a response's field errors under their fields, and any other failure in `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldMessages: FieldMessages<Values> = {},
): void {
  const fieldErrors = (toApiError(error).fieldErrors ?? []).flatMap(({ field, code }) => {
    const name = field as FieldPath<Values>;
    const messages: string | Record<string, string> | undefined = fieldMessages[name];
    const message = typeof messages === 'object' ? messages[code] : messages;
    return message === undefined ? [] : { name, message };
  });

  if (fieldErrors.length === 0) setError('root', { message: getErrorMessage(error) });
  fieldErrors.forEach(({ name, message }, index) => {
    setError(name, { message }, { shouldFocus: index === 0 });
  });
}
