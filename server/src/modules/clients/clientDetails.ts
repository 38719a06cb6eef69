import type { CalendarDate } from '../../calendar/calendarDates.js';
import { createValidationError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';

export type ClientDetails = Schemas['NewClient'];

const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const DETAIL_FIELDS = ['externalId', 'clientNumber', 'fullName', 'registeredEmail', 'dateOfBirth'] as const;

interface DetailChange {
  field: keyof ClientDetails;
  from: string;
  to: string;
}

/** Returns `details` without stray white space, or throws if the date of birth is impossible. */
export function parseClientDetails(details: ClientDetails, today: CalendarDate): ClientDetails {
  const { externalId, clientNumber, fullName, registeredEmail, dateOfBirth } = details;
  if (dateOfBirth < EARLIEST_DATE_OF_BIRTH || dateOfBirth > today) {
    const message = `dateOfBirth=${dateOfBirth} is not between ${EARLIEST_DATE_OF_BIRTH} and ${today}`;
    throw createValidationError([{ field: 'dateOfBirth', code: 'invalid', message }]);
  }
  return {
    externalId: externalId.trim(),
    clientNumber: clientNumber.trim(),
    fullName: fullName.trim().replaceAll(/\s+/g, ' '),
    registeredEmail,
    dateOfBirth,
  };
}

export function listDetailChanges(oldDetails: ClientDetails, newDetails: ClientDetails): DetailChange[] {
  const changedFields = DETAIL_FIELDS.filter((field) => oldDetails[field] !== newDetails[field]);
  return changedFields.map((field) => ({ field, from: oldDetails[field], to: newDetails[field] }));
}
