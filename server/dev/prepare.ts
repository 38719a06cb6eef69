import { parseArgs } from 'node:util';

import { systemClock } from '../src/calendar/clock.js';
import { createLogger } from '../src/createLogger.js';
import { createPool } from '../src/database/createPool.js';
import { applyMigrations } from '../src/database/migrations.js';
import { runWithConnection } from '../src/database/runWithConnection.js';
import { exitWithError } from '../src/exitWithError.js';
import { createConsoleMailbox } from './createConsoleMailbox.js';
import { createDatabase, DEV_DATABASE_URL, dropDatabase, hasDatabase } from './databaseAdministration.js';
import { seedDatabase } from './seed/seedDatabase.js';
import {
  TEST_DATE_OF_BIRTH,
  TEST_LOGINS,
  TEST_PASSWORD,
  TEST_PIN,
  TEST_STAFF_TOKEN,
} from './seed/testLogins.js';

const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));

async function listClientNames(): Promise<string[]> {
  if (!(await hasDatabase(databaseName))) return [];
  return runWithConnection(DEV_DATABASE_URL, async (client) => {
    const { rows } = await client.query<{ name: string }>('SELECT full_name AS name FROM users');
    return rows.map(({ name }) => name);
  });
}

/** Refuses a database that the seed did not fill, in case DATABASE_URL names a real one. */
async function dropSeededDatabase(): Promise<void> {
  const clientNames = await listClientNames();
  const isSeeded = Object.values(TEST_LOGINS).some(({ fullName }) => clientNames.includes(fullName));
  if (clientNames.length > 0 && !isSeeded) {
    throw new Error(`Database "${databaseName}" holds clients but no test login, so it was not dropped.`);
  }
  await dropDatabase(databaseName);
}

async function prepareDatabase(): Promise<void> {
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
  await applyMigrations(DEV_DATABASE_URL);
  if ((await listClientNames()).length > 0) return;

  console.log(`Seeding the database "${databaseName}"`);
  const logger = createLogger('warn');
  const pool = createPool(DEV_DATABASE_URL, logger);
  await seedDatabase({ pool, logger, mailer: createConsoleMailbox(), clock: systemClock });
  await pool.end();
}

function printTestLogins(): void {
  console.log(
    `\nTest logins: password ${TEST_PASSWORD}, PIN ${TEST_PIN}, date of birth ${TEST_DATE_OF_BIRTH}`,
  );
  for (const { externalId, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${externalId.padEnd(12)}${description}`);
  }
  console.log(`Staff token: ${TEST_STAFF_TOKEN}`);
}

try {
  const { values: options } = parseArgs({ options: { drop: { type: 'boolean' } } });
  if (options.drop) {
    await dropSeededDatabase();
  } else {
    await prepareDatabase();
    printTestLogins();
  }
} catch (error) {
  exitWithError(error);
}
