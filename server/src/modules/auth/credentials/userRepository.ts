import type { CalendarDate } from '../../../calendar/calendarDates.js';
import { executeStatement, queryOptionalRow, queryRow } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { getClientStatus, type CredentialState } from './credentialState.js';

export interface User extends CredentialState {
  id: string;
  fullName: string;
  registeredEmail: string;
  dateOfBirth: CalendarDate;
  isSuspended: boolean;
  lastSignInAt: Date | null;
}

const SELECT_USER_SQL = `
  SELECT id, full_name AS "fullName", registered_email AS "registeredEmail", date_of_birth AS "dateOfBirth",
    suspended_at IS NOT NULL AS "isSuspended", last_sign_in_at AS "lastSignInAt",
    json_build_object('hash', password_hash, 'failedCount', failed_password_count) AS password,
    json_build_object('hash', pin_hash, 'failedCount', failed_pin_count) AS pin,
    is_pin_voided AS "isPinVoided"
  FROM users`;

export function normalizeExternalId(externalId: string): string {
  return externalId.trim().toLowerCase();
}

/**
 * Takes the row lock that serialises every change to a user's credentials, temporary credentials and session
 * states. `FOR NO KEY UPDATE` still lets other transactions insert rows that reference the user.
 */
export function lockUserRow(transaction: Transaction, userId: string): Promise<User> {
  return queryRow<User>(transaction, `${SELECT_USER_SQL} WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
}

export function lockUserRowByExternalId(
  transaction: Transaction,
  externalId: string,
): Promise<User | undefined> {
  return queryOptionalRow<User>(
    transaction,
    `${SELECT_USER_SQL} WHERE lower(external_id) = $1 FOR NO KEY UPDATE`,
    [normalizeExternalId(externalId)],
  );
}

export async function saveCredentialState(
  transaction: Transaction,
  userId: string,
  state: CredentialState,
): Promise<void> {
  const { password, pin, isPinVoided } = state;
  await executeStatement(
    transaction,
    `UPDATE users
     SET status = $2, password_hash = $3, failed_password_count = $4,
       pin_hash = $5, failed_pin_count = $6, is_pin_voided = $7
     WHERE id = $1`,
    [
      userId,
      getClientStatus(state),
      password.hash,
      password.failedCount,
      pin.hash,
      pin.failedCount,
      isPinVoided,
    ],
  );
}

export async function updateLastSignIn(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await executeStatement(transaction, 'UPDATE users SET last_sign_in_at = $2 WHERE id = $1', [userId, now]);
}
