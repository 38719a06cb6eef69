import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/databaseAdministration.js';
import { applyMigrations } from '../src/database/migrations.js';
import { exitWithError } from '../src/exitWithError.js';

/** Migrates one database per test run. Each test file works on a copy of it. */
export default async function createTemplateDatabase(project) {
  const templateName = `wrenfield_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(templateName).catch(exitWithError);
  await applyMigrations(getDatabaseUrl(templateName));
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
