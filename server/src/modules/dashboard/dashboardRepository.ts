import { queryRow, type Database } from '../../database/queries.js';

export async function getClientName(database: Database, userId: string): Promise<string> {
  const { fullName } = await queryRow<{ fullName: string }>(
    database,
    'SELECT full_name AS "fullName" FROM users WHERE id = $1',
    [userId],
  );
  return fullName;
}
