import { executeStatement, queryRow, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { IS_POSSIBLE_DUPLICATE, OTHER_PAYMENTS_TO_DESTINATION, type StoredPayment } from '../paymentSql.js';
import type { Debit } from '../transitionPayment.js';
import type { PaymentTerms } from './validatePayment.js';

type NewDraft = PaymentTerms &
  Debit &
  Pick<
    StoredPayment,
    'userId' | 'cashAccountId' | 'beneficiaryId' | 'shouldSaveBeneficiary' | 'beneficiary' | 'createdAt'
  >;

/** Returns the draft's ID. */
export async function insertDraft(transaction: Transaction, draft: NewDraft): Promise<string> {
  const { name, sortCode, accountNumber, iban, bic } = draft.beneficiary;
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO payments (
       status, user_id, cash_account_id, beneficiary_id, should_save_beneficiary,
       beneficiary_name, sort_code, account_number, iban, bic,
       amount, currency, debit_amount, is_debit_indicative, reference, execution_date, created_at
     )
     VALUES ('draft', $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
     RETURNING id`,
    [
      draft.userId,
      draft.cashAccountId,
      draft.beneficiaryId,
      draft.shouldSaveBeneficiary,
      name,
      sortCode,
      accountNumber,
      iban,
      bic,
      draft.amount,
      draft.currency,
      draft.debitAmount,
      draft.isDebitIndicative,
      draft.reference,
      draft.executionDate,
      draft.createdAt,
    ],
  );
  return id;
}

export async function listDraftWarnings(
  database: Database,
  paymentId: string,
): Promise<Schemas['PaymentWarning'][]> {
  const { warnings } = await queryRow<{ warnings: Schemas['PaymentWarning'][] }>(
    database,
    `SELECT array_remove(ARRAY[
       CASE WHEN NOT EXISTS (${OTHER_PAYMENTS_TO_DESTINATION}) THEN 'first_payment' END,
       CASE WHEN ${IS_POSSIBLE_DUPLICATE} THEN 'possible_duplicate' END
     ], NULL) AS warnings
     FROM payments AS payment
     WHERE payment.id = $1`,
    [paymentId],
  );
  return warnings;
}

export async function linkBeneficiary(
  transaction: Transaction,
  paymentId: string,
  beneficiaryId: string,
): Promise<void> {
  await executeStatement(transaction, 'UPDATE payments SET beneficiary_id = $2 WHERE id = $1', [
    paymentId,
    beneficiaryId,
  ]);
}

export async function deleteDraftsCreatedBefore(database: Database, cutoffTime: Date): Promise<void> {
  await executeStatement(database, `DELETE FROM payments WHERE status = 'draft' AND created_at < $1`, [
    cutoffTime,
  ]);
}
