import { executeStatement, queryOptionalRow, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { Schemas } from '../../../http/apiTypes.js';

type PaymentNotice = Schemas['PaymentNotice'];

/** Returns the latest notice, or null if the client has dismissed it. */
export async function findUnseenPaymentNotice(
  database: Database,
  userId: string,
): Promise<PaymentNotice | null> {
  const notice = await queryOptionalRow<PaymentNotice>(
    database,
    `SELECT version, title, highlights
     FROM payment_notices
     WHERE version > (SELECT payment_notice_seen_version FROM users WHERE id = $1)
     ORDER BY version DESC
     LIMIT 1`,
    [userId],
  );
  return notice ?? null;
}

/** Blocks other publishers, but no reader, until `transaction` ends. */
export async function lockLatestNotice(transaction: Transaction): Promise<PaymentNotice | undefined> {
  await executeStatement(transaction, 'LOCK TABLE payment_notices IN EXCLUSIVE MODE');
  return queryOptionalRow<PaymentNotice>(
    transaction,
    `SELECT version, title, highlights
     FROM payment_notices
     ORDER BY version DESC
     LIMIT 1`,
  );
}

export async function insertNotice(transaction: Transaction, notice: PaymentNotice): Promise<void> {
  await executeStatement(
    transaction,
    'INSERT INTO payment_notices (version, title, highlights) VALUES ($1, $2, $3)',
    [notice.version, notice.title, JSON.stringify(notice.highlights)],
  );
}

/** Returns false if `version` was never published. */
export async function updateSeenVersion(
  database: Database,
  userId: string,
  version: number,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE users
     SET payment_notice_seen_version = greatest(payment_notice_seen_version, $2)
     WHERE id = $1 AND EXISTS (SELECT FROM payment_notices WHERE version = $2)`,
    [userId, version],
  );
  return rowCount > 0;
}
