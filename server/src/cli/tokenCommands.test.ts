import { beforeEach, expect, it, vi } from 'vitest';

import { createStaffMember } from '../../test/factories/accessFactories.js';
import { requestAs } from '../../test/testApp.js';
import { clock } from '../../test/testClock.js';
import { databaseUrl } from '../../test/testDatabase.js';
import { createTokenCommands } from './tokenCommands.js';

beforeEach(() => {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  // The commands read the system clock.
  clock.setTime(Date.now());
});

/** Returns what the command prints. */
async function runCommand(name, ...commandArguments) {
  const lines = [];
  vi.spyOn(console, 'log').mockImplementation((line) => lines.push(line));
  await createTokenCommands()
    .find((command) => command.name() === name)
    .exitOverride()
    .configureOutput({ writeErr() {} })
    .parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}

it('prints a working token and nothing else', async () => {
  const token = await runCommand('create-token', '--name', 'Priya Shah', '--roles', 'Importer, support');

  expect((await requestAs({ token }).get('/admin/clients')).status).toBe(200);
});

it.each([
  [['--roles', 'admin'], '"admin" is not one of support, importer, publisher, approver'],
  [['--name', ' '], 'Expected 1 to 100 characters'],
  [['--days', '366'], 'Expected an integer from 1 to 365'],
])('refuses to create a token with %j', async (invalidArguments, expectedMessage) => {
  const output = runCommand(
    'create-token',
    '--name',
    'Priya Shah',
    '--roles',
    'support',
    ...invalidArguments,
  );

  await expect(output).rejects.toThrow(expectedMessage);
});

it('lists a token by its ID, expiry, name and roles', async () => {
  const { id } = await createStaffMember({ roles: ['support'], expiresAt: new Date('2020-01-31T12:00:00Z') });

  expect(await runCommand('list-tokens')).toBe(`${id}  expired 2020-01-31  Priya Shah (support)`);
});

it('revokes a token by its ID', async () => {
  const staffMember = await createStaffMember();

  await runCommand('revoke-token', staffMember.id);

  expect((await requestAs(staffMember).get('/admin/clients')).status).toBe(401);
});

it('fails to revoke an unknown ID', async () => {
  const output = runCommand('revoke-token', '3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61');

  await expect(output).rejects.toThrow('is unknown or already revoked');
});
