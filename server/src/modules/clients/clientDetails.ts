import type { CalendarDate } from '../../calendar/calendarDates.js';
import { createValidationError, type FieldError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { normalizeLine } from '../../text/pastedText.js';

export type ClientDetails = Schemas['NewClient'];

const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
/** One address, with no display name, comment or list separator. */
const EMAIL_PATTERN = /^[\w#$%&'*+/=^~-]+(\.[\w#$%&'*+/=^~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/i;
const DETAIL_FIELDS = ['externalId', 'clientNumber', 'fullName', 'registeredEmail', 'dateOfBirth'] as const;

interface DetailChange {
  field: keyof ClientDetails;
  from: string;
  to: string;
}

function checkClientDetails(
  { fullName, registeredEmail, dateOfBirth }: ClientDetails,
  today: CalendarDate,
): FieldError[] {
  const fieldErrors: FieldError[] = [];
  if (fullName === '')
    fieldErrors.push({ field: 'fullName', code: 'required', message: 'fullName is blank' });
  if (!EMAIL_PATTERN.test(registeredEmail)) {
    const message = `registeredEmail=${registeredEmail} is not one address, such as name@example.com`;
    fieldErrors.push({ field: 'registeredEmail', code: 'invalid', message });
  }
  if (dateOfBirth < EARLIEST_DATE_OF_BIRTH || dateOfBirth > today) {
    const message = `dateOfBirth=${dateOfBirth} is not between ${EARLIEST_DATE_OF_BIRTH} and ${today}`;
    fieldErrors.push({ field: 'dateOfBirth', code: 'invalid', message });
  }
  return fieldErrors;
}

/** Returns `input` without the stray characters of a paste, or throws every field error at once. */
export function parseClientDetails(input: ClientDetails, today: CalendarDate): ClientDetails {
  const details = {
    externalId: input.externalId.trim(),
    clientNumber: input.clientNumber.trim(),
    fullName: normalizeLine(input.fullName),
    registeredEmail: normalizeLine(input.registeredEmail),
    dateOfBirth: input.dateOfBirth,
  };
  const fieldErrors = checkClientDetails(details, today);
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
  return details;
}

export function listDetailChanges(oldDetails: ClientDetails, newDetails: ClientDetails): DetailChange[] {
  const changedFields = DETAIL_FIELDS.filter((field) => oldDetails[field] !== newDetails[field]);
  return changedFields.map((field) => ({ field, from: oldDetails[field], to: newDetails[field] }));
}
