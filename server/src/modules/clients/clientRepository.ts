import { isUniqueViolation } from '../../database/databaseErrors.js';
import { executeStatement, queryOptionalRow, queryRow, queryRows } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ClientDetails } from './clientDetails.js';

export type Client = Schemas['Client'];

interface ClientRow extends Omit<Client, 'suspendedAt' | 'lastSignInAt' | 'createdAt'> {
  suspendedAt: Date | null;
  lastSignInAt: Date | null;
  createdAt: Date;
}

interface ClientFilter {
  search: string;
  afterClientNumber: string | null;
  rowCount: number;
}

const SELECT_CLIENT_SQL = `
  SELECT id, external_id AS "externalId", client_number AS "clientNumber", full_name AS "fullName",
    registered_email AS "registeredEmail", date_of_birth AS "dateOfBirth", status,
    failed_password_count AS "failedPasswordCount", failed_pin_count AS "failedPinCount",
    suspended_at AS "suspendedAt", last_sign_in_at AS "lastSignInAt", created_at AS "createdAt",
    EXISTS (
      SELECT FROM credential_reset_requests WHERE user_id = users.id AND is_mail_pending
    ) AS "hasUnsentMail"
  FROM users`;

const UNIQUE_CONSTRAINTS = [
  { name: 'users_external_id_key', field: 'externalId' },
  { name: 'users_client_number_key', field: 'clientNumber' },
] as const;

function convertToClient(row: ClientRow): Client {
  return {
    ...row,
    suspendedAt: row.suspendedAt?.toISOString() ?? null,
    lastSignInAt: row.lastSignInAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

function convertUniqueViolation(error: unknown, details: ClientDetails): unknown {
  const field = UNIQUE_CONSTRAINTS.find(({ name }) => isUniqueViolation(error, name))?.field;
  if (!field) return error;
  const message = `${field}=${details[field]} belongs to another client`;
  return new ApiError('conflict', message, { fieldErrors: [{ field, code: 'duplicate', message }] });
}

/** Takes the same row lock as a sign-in does. */
export async function lockClientRow(transaction: Transaction, clientId: string): Promise<Client> {
  const sql = `${SELECT_CLIENT_SQL} WHERE id = $1 FOR NO KEY UPDATE`;
  const row = await queryOptionalRow<ClientRow>(transaction, sql, [clientId]);
  if (!row) throw new ApiError('not_found', `client id=${clientId} does not exist`);
  return convertToClient(row);
}

export async function listClients(transaction: Transaction, filter: ClientFilter): Promise<Client[]> {
  const rows = await queryRows<ClientRow>(
    transaction,
    `${SELECT_CLIENT_SQL}
     WHERE strpos(lower(concat_ws(' ', full_name, client_number, external_id, registered_email)), lower($1)) > 0
       AND client_number > coalesce($2, '')
     ORDER BY client_number
     LIMIT $3`,
    [filter.search, filter.afterClientNumber, filter.rowCount],
  );
  return rows.map(convertToClient);
}

/** Returns the new client's ID. */
export async function insertClient(
  transaction: Transaction,
  details: ClientDetails,
  now: Date,
): Promise<string> {
  const { externalId, clientNumber, fullName, registeredEmail, dateOfBirth } = details;
  try {
    const { id } = await queryRow<{ id: string }>(
      transaction,
      `INSERT INTO users
         (external_id, client_number, full_name, registered_email, date_of_birth, status, created_at)
       VALUES ($1, $2, $3, $4, $5, 'tempCredential', $6)
       RETURNING id`,
      [externalId, clientNumber, fullName, registeredEmail, dateOfBirth, now],
    );
    return id;
  } catch (error) {
    throw convertUniqueViolation(error, details);
  }
}

export async function updateClientDetails(
  transaction: Transaction,
  clientId: string,
  details: ClientDetails,
): Promise<void> {
  const { externalId, clientNumber, fullName, registeredEmail, dateOfBirth } = details;
  try {
    await executeStatement(
      transaction,
      `UPDATE users
       SET external_id = $2, client_number = $3, full_name = $4, registered_email = $5, date_of_birth = $6
       WHERE id = $1`,
      [clientId, externalId, clientNumber, fullName, registeredEmail, dateOfBirth],
    );
  } catch (error) {
    throw convertUniqueViolation(error, details);
  }
}

export async function updateSuspension(
  transaction: Transaction,
  clientId: string,
  suspendedAt: Date | null,
): Promise<void> {
  const sql = 'UPDATE users SET suspended_at = $2 WHERE id = $1';
  await executeStatement(transaction, sql, [clientId, suspendedAt]);
}
