import { executeStatement, queryRow, type Database } from '../../../database/queries.js';
import type { ClientSession } from '../../../http/caller.js';

interface ProfileRow {
  fullName: string;
  clientNumber: string;
  reportingCurrency: string;
  previousSignInAt: Date | null;
}

export function getProfileRow(database: Database, session: ClientSession): Promise<ProfileRow> {
  return queryRow<ProfileRow>(
    database,
    `SELECT full_name AS "fullName", client_number AS "clientNumber",
       reporting_currency AS "reportingCurrency",
       (SELECT previous_sign_in_at FROM sessions WHERE id = $2) AS "previousSignInAt"
     FROM users
     WHERE id = $1`,
    [session.userId, session.id],
  );
}

export async function updateReportingCurrency(
  database: Database,
  userId: string,
  currency: string,
): Promise<void> {
  const sql = 'UPDATE users SET reporting_currency = $2 WHERE id = $1';
  await executeStatement(database, sql, [userId, currency]);
}
