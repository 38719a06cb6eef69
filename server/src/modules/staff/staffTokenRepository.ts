import { queryOptionalRow, queryRow, queryRows, type Database } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import type { StaffMember } from '../../http/caller.js';

export interface StaffToken extends StaffMember {
  id: string;
  expiresAt: Date;
  revokedAt: Date | null;
}

interface NewStaffToken extends StaffMember {
  tokenHash: Buffer;
  createdAt: Date;
  expiresAt: Date;
}

const STAFF_TOKEN_COLUMNS = 'id, name, roles, expires_at AS "expiresAt", revoked_at AS "revokedAt"';

export function findStaffMemberByTokenHash(
  database: Database,
  tokenHash: Buffer,
  now: Date,
): Promise<StaffMember | undefined> {
  return queryOptionalRow<StaffMember>(
    database,
    `SELECT name, roles
     FROM staff_tokens
     WHERE token_hash = $1 AND expires_at > $2 AND revoked_at IS NULL`,
    [tokenHash, now],
  );
}

export function listStaffTokens(database: Database): Promise<StaffToken[]> {
  return queryRows<StaffToken>(
    database,
    `SELECT ${STAFF_TOKEN_COLUMNS}
     FROM staff_tokens
     ORDER BY name, created_at`,
  );
}

export function insertStaffToken(transaction: Transaction, token: NewStaffToken): Promise<StaffToken> {
  return queryRow<StaffToken>(
    transaction,
    `INSERT INTO staff_tokens (name, roles, token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${STAFF_TOKEN_COLUMNS}`,
    [token.name, token.roles, token.tokenHash, token.createdAt, token.expiresAt],
  );
}

/** Returns nothing if the token is unknown or already revoked. */
export function markStaffTokenRevoked(
  transaction: Transaction,
  tokenId: string,
  now: Date,
): Promise<StaffToken | undefined> {
  return queryOptionalRow<StaffToken>(
    transaction,
    `UPDATE staff_tokens
     SET revoked_at = $2
     WHERE id = $1 AND revoked_at IS NULL
     RETURNING ${STAFF_TOKEN_COLUMNS}`,
    [tokenId, now],
  );
}
