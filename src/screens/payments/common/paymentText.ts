import type { BeneficiaryDetails, Payment } from '../../../services/api/api.generated';
import { formatDate, type DateStyle } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

export function formatSortCode(sortCode: string): string {
  return sortCode.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

export function formatBankDetails({ sortCode, accountNumber, iban }: BeneficiaryDetails): string {
  return iban === null ? joinDetails(sortCode && formatSortCode(sortCode), accountNumber) : formatIban(iban);
}

/** Reads "Today" on `currentDate`, and gains its year outside the current one. */
export function formatPaymentDate(isoValue: string, currentDate: string, style: DateStyle): string {
  if (formatDate(isoValue) === formatDate(currentDate)) return 'Today';
  const isCurrentYear = formatDate(isoValue, 'year') === formatDate(currentDate, 'year');
  return formatDate(isoValue, isCurrentYear ? style : 'date');
}

export function describeCancellation({ cancellableUntil }: Payment): string {
  if (cancellableUntil === null) return 'A payment for today can’t be cancelled.';
  const nonBreakingDate = formatDate(cancellableUntil, 'weekdayDayMonth').replaceAll(' ', '\u00A0');
  return `You can cancel it until the end of ${nonBreakingDate}.`;
}
