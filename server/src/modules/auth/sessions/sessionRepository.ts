import { executeStatement, queryOptionalRow, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { Session, SessionState } from './sessionRules.js';

interface NewSession {
  userId: string;
  tokenHash: Buffer;
  state: SessionState;
  issuedAt: Date;
  expiresAt: Date;
  previousSignInAt: Date | null;
}

const SELECT_SESSION_SQL = `
  SELECT sessions.id, user_id AS "userId", state, last_active_at AS "lastActiveAt",
    expires_at AS "expiresAt", reporting_currency AS "reportingCurrency"
  FROM sessions
  JOIN users ON users.id = sessions.user_id`;

export function findSessionByTokenHash(database: Database, tokenHash: Buffer): Promise<Session | undefined> {
  return queryOptionalRow<Session>(database, `${SELECT_SESSION_SQL} WHERE token_hash = $1`, [tokenHash]);
}

export function findSession(database: Database, sessionId: string): Promise<Session | undefined> {
  return queryOptionalRow<Session>(database, `${SELECT_SESSION_SQL} WHERE sessions.id = $1`, [sessionId]);
}

export async function insertSession(transaction: Transaction, session: NewSession): Promise<void> {
  const { userId, tokenHash, state, issuedAt, expiresAt, previousSignInAt } = session;
  await executeStatement(
    transaction,
    `INSERT INTO sessions
       (user_id, token_hash, state, issued_at, last_active_at, expires_at, previous_sign_in_at)
     VALUES ($1, $2, $3, $4, $4, $5, $6)`,
    [userId, tokenHash, state, issuedAt, expiresAt, previousSignInAt],
  );
}

export async function updateSessionState(
  transaction: Transaction,
  sessionId: string,
  state: SessionState,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE sessions
     SET state = $2, last_active_at = $3
     WHERE id = $1`,
    [sessionId, state, now],
  );
}

export async function updateSessionActivity(database: Database, sessionId: string, now: Date): Promise<void> {
  await executeStatement(
    database,
    `UPDATE sessions
     SET last_active_at = $2
     WHERE id = $1 AND last_active_at < $2`,
    [sessionId, now],
  );
}

/** Returns false if the session had already been deleted. */
export async function deleteSession(transaction: Transaction, sessionId: string): Promise<boolean> {
  return (await executeStatement(transaction, 'DELETE FROM sessions WHERE id = $1', [sessionId])) > 0;
}

export async function deleteUserSessions(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteOtherSessions(transaction: Transaction, { id, userId }: Session): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [userId, id]);
}

export async function deleteUnfinishedSessions(transaction: Transaction, userId: string): Promise<void> {
  const sql = `DELETE FROM sessions WHERE user_id = $1 AND state <> 'active'`;
  await executeStatement(transaction, sql, [userId]);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
