import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { BeneficiaryDetails } from './beneficiaries/beneficiaryRules.js';
import type { Debit, PaymentState } from './transitionPayment.js';

/** A row of PAYMENT_COLUMNS. */
export interface StoredPayment extends PaymentState, Debit {
  clientName: string;
  cashAccountId: string;
  /** Null once the account belongs to another client, whose portfolio name must stay private. */
  portfolioName: string | null;
  ibanOrAccount: string;
  beneficiaryId: string | null;
  shouldSaveBeneficiary: boolean;
  beneficiary: BeneficiaryDetails;
  amount: string;
  currency: string;
  debitCurrency: string;
  reference: string;
  executionDate: CalendarDate;
  rejectReason: string | null;
  createdAt: Date;
  bookedAt: Date | null;
  history: Schemas['StaffPaymentEvent'][];
}

export const PAYMENT_TABLES = `
  payments AS payment
  JOIN users AS client ON client.id = payment.user_id
  JOIN cash_accounts AS account ON account.id = payment.cash_account_id
  JOIN portfolios AS portfolio ON portfolio.id = account.portfolio_id`;

export const PAYMENT_COLUMNS = `
  payment.id,
  payment.user_id AS "userId",
  payment.status,
  client.full_name AS "clientName",
  payment.cash_account_id AS "cashAccountId",
  CASE WHEN portfolio.user_id = payment.user_id THEN portfolio.name END AS "portfolioName",
  account.iban_or_account AS "ibanOrAccount",
  payment.beneficiary_id AS "beneficiaryId",
  payment.should_save_beneficiary AS "shouldSaveBeneficiary",
  json_build_object(
    'name', payment.beneficiary_name, 'sortCode', payment.sort_code, 'accountNumber', payment.account_number,
    'iban', payment.iban, 'bic', payment.bic
  ) AS beneficiary,
  payment.amount,
  payment.currency,
  payment.debit_amount AS "debitAmount",
  account.currency AS "debitCurrency",
  payment.is_debit_indicative AS "isDebitIndicative",
  payment.reference,
  payment.execution_date AS "executionDate",
  payment.reject_reason AS "rejectReason",
  payment.created_at AS "createdAt",
  payment.booked_at AS "bookedAt",
  to_json(ARRAY(
    SELECT json_build_object(
      'status', event.status, 'occurredAt', event.occurred_at,
      'actorType', event.actor_type, 'staffName', event.staff_name
    )
    FROM payment_events AS event
    WHERE event.payment_id = payment.id
    ORDER BY event.status
  )) AS history`;

/** Selects, as `other`, the same client's open and executed payments to the bank details of `payment`. */
export const OTHER_PAYMENTS_TO_DESTINATION = `
  SELECT FROM payments AS other
  WHERE other.user_id = payment.user_id
    AND other.destination_account = payment.destination_account
    AND other.id <> payment.id
    AND (other.is_open OR other.status = 'executed')`;

export const IS_POSSIBLE_DUPLICATE = `EXISTS (
  ${OTHER_PAYMENTS_TO_DESTINATION}
    AND (other.amount, other.currency) = (payment.amount, payment.currency)
    AND other.submitted_at > coalesce(payment.submitted_at, payment.created_at) - interval '24 hours'
    AND other.submitted_at < coalesce(payment.submitted_at, payment.created_at) + interval '24 hours'
)`;
