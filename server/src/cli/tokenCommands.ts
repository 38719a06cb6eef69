import { Command } from 'commander';

import { getBankDate } from '../calendar/calendarDates.js';
import { systemClock } from '../calendar/clock.js';
import { readDatabaseUrl } from '../config.js';
import { createLogger } from '../createLogger.js';
import { createPool } from '../database/createPool.js';
import { assertMigrationsApplied } from '../database/migrations.js';
import type { StaffMember } from '../http/caller.js';
import { listStaffTokens, type StaffToken } from '../modules/staff/staffTokenRepository.js';
import {
  createStaffToken,
  revokeStaffToken,
  type DatabaseContext,
} from '../modules/staff/staffTokenService.js';
import {
  MAX_LIFETIME_DAYS,
  parseLifetimeDays,
  parseRoles,
  parseStaffName,
  parseTokenId,
  STAFF_ROLES,
} from './tokenArguments.js';

const DEFAULT_LIFETIME_DAYS = 90;

async function runWithDatabase<Result>(
  operation: (context: DatabaseContext) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = readDatabaseUrl(process.env);
  await assertMigrationsApplied(databaseUrl);
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    return await operation({ pool, clock: systemClock });
  } finally {
    await pool.end();
  }
}

function describeValidity({ expiresAt, revokedAt }: StaffToken): string {
  if (revokedAt) return `revoked ${getBankDate(revokedAt)}`;
  return `${expiresAt > systemClock.now() ? 'expires' : 'expired'} ${getBankDate(expiresAt)}`;
}

function describeToken(staffToken: StaffToken): string {
  const { id, name, roles } = staffToken;
  return `${id}  ${describeValidity(staffToken)}  ${name} (${roles.join(', ')})`;
}

async function handleCreateToken({ name, roles, days }: StaffMember & { days: number }): Promise<void> {
  const request = { name, roles, lifetimeDays: days };
  const staffToken = await runWithDatabase((context) => createStaffToken(context, request));
  // Standard output holds the token alone, so that a script can capture it.
  console.log(staffToken.token);
}

async function handleListTokens(): Promise<void> {
  const staffTokens = await runWithDatabase(({ pool }) => listStaffTokens(pool));
  console.log(staffTokens.map(describeToken).join('\n') || 'There are no staff tokens.');
}

async function handleRevokeToken(tokenId: string): Promise<void> {
  console.log(describeToken(await runWithDatabase((context) => revokeStaffToken(context, tokenId))));
}

/** These commands use the database directly, because the first token cannot be authorised by another. */
export function createTokenCommands(): Command[] {
  return [
    new Command('create-token')
      .description('print a new staff token, which cannot be shown again (needs DATABASE_URL)')
      .requiredOption('--name <name>', 'the member of staff, as named in the audit trail', parseStaffName)
      .requiredOption('--roles <roles>', `comma-separated: ${STAFF_ROLES.join(', ')}`, parseRoles)
      .option(
        '--days <days>',
        `days until the token expires, at most ${MAX_LIFETIME_DAYS}`,
        parseLifetimeDays,
        DEFAULT_LIFETIME_DAYS,
      )
      .action(handleCreateToken),
    new Command('list-tokens')
      .description('list the ID, expiry, name and roles of each staff token (needs DATABASE_URL)')
      .action(handleListTokens),
    new Command('revoke-token')
      .description('revoke a staff token at once (needs DATABASE_URL)')
      .argument('<id>', 'an ID from list-tokens', parseTokenId)
      .action(handleRevokeToken),
  ];
}
