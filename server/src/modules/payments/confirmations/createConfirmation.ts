import { format, parseISO } from 'date-fns';
import { friendlyFormatIBAN } from 'ibantools';

import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import { ApiError } from '../../../http/ApiError.js';
import { roundMoney } from '../../../money/rounding.js';
import { getAccountEnding } from '../cashAccounts/getAccountEnding.js';
import { getStoredPayment } from '../paymentRepository.js';
import type { StoredPayment } from '../paymentSql.js';
import { renderConfirmation, type ConfirmationText } from './renderConfirmation.js';

interface ConfirmationFile {
  fileName: string;
  content: Buffer;
}

function formatAmount(amount: string, currency: string): string {
  return `${currency} ${roundMoney(amount, currency).replaceAll(/\B(?=(\d{3})+(\.|$))/g, ',')}`;
}

function formatBankDate(instant: Date): string {
  return format(parseISO(getBankDate(instant)), 'd MMMM yyyy');
}

/** The client sends this to the beneficiary, so it leaves out the portfolio and the full debit account. */
export function composeConfirmation(payment: StoredPayment, bookedAt: Date, now: Date): ConfirmationText {
  const { name, sortCode, accountNumber, iban, bic } = payment.beneficiary;
  const valuesByLabel = {
    'Executed on': formatBankDate(bookedAt),
    Reference: payment.reference,
    'Sort code': sortCode?.replace(/(\d\d)(\d\d)(\d\d)/, '$1-$2-$3'),
    'Account number': accountNumber,
    IBAN: iban && friendlyFormatIBAN(iban),
    BIC: bic,
    'Paid by': payment.clientName,
    'Paid from': `Account ending ${getAccountEnding(payment.ibanOrAccount)}`,
    'Payment ID': payment.id,
  };
  return {
    headline: formatAmount(payment.amount, payment.currency),
    subtitle: `paid to ${name}`,
    rows: Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : [])),
    footnote: `Issued on ${formatBankDate(now)}. This confirms that Wrenfield sent the payment. When it arrives depends on the beneficiary’s bank.`,
  };
}

export async function createConfirmation(
  { pool, clock }: ServerContext,
  userId: string,
  paymentId: string,
): Promise<ConfirmationFile> {
  const payment = await getStoredPayment(pool, userId, paymentId);
  if (!payment.bookedAt)
    throw new ApiError('conflict', `payment with status=${payment.status} is not executed`);
  return {
    fileName: `payment-confirmation-${getBankDate(payment.bookedAt)}.pdf`,
    content: await renderConfirmation(composeConfirmation(payment, payment.bookedAt, clock.now())),
  };
}
