import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { ApiError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import type { BeneficiaryDetails } from './beneficiaryRules.js';

export type Beneficiary = Schemas['Beneficiary'];

const BENEFICIARY_COLUMNS = 'id, name, sort_code AS "sortCode", account_number AS "accountNumber", iban, bic';

export function listBeneficiaries(database: Database, userId: string): Promise<Beneficiary[]> {
  return queryRows<Beneficiary>(
    database,
    `SELECT ${BENEFICIARY_COLUMNS}
     FROM beneficiaries
     WHERE user_id = $1
     ORDER BY lower(name), created_at, id`,
    [userId],
  );
}

export async function lockBeneficiary(
  transaction: Transaction,
  userId: string,
  beneficiaryId: string,
): Promise<Beneficiary> {
  const beneficiary = await queryOptionalRow<Beneficiary>(
    transaction,
    `SELECT ${BENEFICIARY_COLUMNS}
     FROM beneficiaries
     WHERE id = $1 AND user_id = $2
     FOR NO KEY UPDATE`,
    [beneficiaryId, userId],
  );
  if (!beneficiary) throw new ApiError('not_found', `beneficiaryId=${beneficiaryId} was not found`);
  return beneficiary;
}

/** A beneficiary with the same name and account is reused, and takes the new BIC if there is one. */
export function upsertBeneficiary(
  transaction: Transaction,
  userId: string,
  details: BeneficiaryDetails,
  now: Date,
): Promise<Beneficiary> {
  return queryRow<Beneficiary>(
    transaction,
    `INSERT INTO beneficiaries (user_id, name, sort_code, account_number, iban, bic, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, name, coalesce(iban, sort_code || account_number))
       DO UPDATE SET bic = coalesce(excluded.bic, beneficiaries.bic)
     RETURNING ${BENEFICIARY_COLUMNS}`,
    [userId, details.name, details.sortCode, details.accountNumber, details.iban, details.bic, now],
  );
}

export function updateBeneficiaryRow(
  transaction: Transaction,
  beneficiaryId: string,
  details: BeneficiaryDetails,
): Promise<Beneficiary> {
  return queryRow<Beneficiary>(
    transaction,
    `UPDATE beneficiaries
     SET name = $2, sort_code = $3, account_number = $4, iban = $5, bic = $6
     WHERE id = $1
     RETURNING ${BENEFICIARY_COLUMNS}`,
    [beneficiaryId, details.name, details.sortCode, details.accountNumber, details.iban, details.bic],
  );
}

export async function deleteBeneficiaryRow(transaction: Transaction, beneficiaryId: string): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM beneficiaries WHERE id = $1', [beneficiaryId]);
}
