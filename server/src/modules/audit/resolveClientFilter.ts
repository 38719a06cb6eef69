import { queryOptionalRow, type Database } from '../../database/queries.js';
import { ApiError } from '../../http/ApiError.js';

/**
 * Returns the user ID for the `clientNumber` filter of a staff list, or null without that filter.
 * Throws for a mistyped number, which would otherwise read as a client with no rows.
 */
export async function resolveClientFilter(
  database: Database,
  clientNumber: string | undefined,
): Promise<string | null> {
  if (clientNumber === undefined) return null;
  const sql = 'SELECT id FROM users WHERE client_number = $1';
  const user = await queryOptionalRow<{ id: string }>(database, sql, [clientNumber.trim()]);
  if (!user) throw new ApiError('not_found', `clientNumber=${clientNumber} does not exist`);
  return user.id;
}
