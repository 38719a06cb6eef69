import Big from 'big.js';
import { addMinutes } from 'date-fns';

import { addCalendarDays, type CalendarDate } from '../../calendar/calendarDates.js';
import { ApiError, type FieldError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { isCalendarDate } from '../../http/formats.js';
import { getDecimalPlaces } from '../../money/currencies.js';
import { removeInvisibleCharacters } from '../../text/pastedText.js';
import { createFieldErrors } from './fieldErrors.js';

const DRAFT_LIFETIME_MINUTES = 30;
const MAX_DAYS_AHEAD = 90;
const MAX_REFERENCE_LENGTH = 18;
const AMOUNT_PATTERN = /^-?\d{1,15}(\.\d+)?$/;
const REFERENCE_PATTERN = /^[A-Za-z0-9 /?:().,'+&-]+$/;

export type PaymentStatus = Schemas['PaymentStatus'];

export function checkAmount(field: string, amount: string, currency: string): FieldError[] {
  if (!AMOUNT_PATTERN.test(amount)) {
    return createFieldErrors(
      field,
      'invalid',
      `"${amount}" is not a plain decimal such as 8000.50, of at most 15 integer digits`,
    );
  }
  if (new Big(amount).lte(0)) return createFieldErrors(field, 'not_positive', `${amount} is not above zero`);
  const [, decimals = ''] = amount.split('.');
  if (decimals.length > getDecimalPlaces(currency)) {
    return createFieldErrors(
      field,
      'too_many_decimals',
      `${amount} has more decimals than ${currency} allows`,
    );
  }
  return [];
}

export function normalizeReference(reference: string): string {
  return removeInvisibleCharacters(reference)
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/\p{Dash_Punctuation}/gu, '-')
    .replaceAll(/\p{Space_Separator}/gu, ' ')
    .trim();
}

export function checkReference(reference: string): FieldError[] {
  if (reference === '') return createFieldErrors('reference', 'required', 'is required');
  if (reference.length > MAX_REFERENCE_LENGTH) {
    return createFieldErrors(
      'reference',
      'too_long',
      `has length=${reference.length}, over ${MAX_REFERENCE_LENGTH}`,
    );
  }
  if (!REFERENCE_PATTERN.test(reference)) {
    return createFieldErrors('reference', 'invalid_characters', `does not match ${REFERENCE_PATTERN.source}`);
  }
  return [];
}

export function getLatestExecutionDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, MAX_DAYS_AHEAD);
}

export function checkExecutionDate(date: string, today: CalendarDate): FieldError[] {
  const field = 'executionDate';
  const latestDate = getLatestExecutionDate(today);
  if (!isCalendarDate(date)) return createFieldErrors(field, 'invalid', `"${date}" is not a YYYY-MM-DD date`);
  if (date < today) return createFieldErrors(field, 'in_past', `${date} is before today=${today}`);
  if (date > latestDate) return createFieldErrors(field, 'too_far_ahead', `${date} is after ${latestDate}`);
  return [];
}

export function assertDraftUnexpired(draft: { id: string; createdAt: Date }, now: Date): void {
  const expiresAt = addMinutes(draft.createdAt, DRAFT_LIFETIME_MINUTES);
  if (now >= expiresAt) {
    throw new ApiError('draft_expired', `paymentId=${draft.id} expired at ${expiresAt.toISOString()}`);
  }
}

/** Returns the last day on which a payment, or a draft once submitted, can be cancelled; null if it cannot. */
export function getLastCancellationDate(
  { status, executionDate }: { status: PaymentStatus; executionDate: CalendarDate },
  today: CalendarDate,
): CalendarDate | null {
  const isCancellable = (status === 'draft' || status === 'submitted') && executionDate > today;
  return isCancellable ? addCalendarDays(executionDate, -1) : null;
}
