import { readDatabaseUrl } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { exitWithError } from './exitWithError.js';

try {
  const appliedNames = await applyMigrations(readDatabaseUrl(process.env));
  console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date');
} catch (error) {
  exitWithError(error);
}
