import { hash } from '@node-rs/argon2';
import { addDays, addMinutes } from 'date-fns';

import { generateToken, hashToken } from '../../src/http/bearerTokens.js';
import { clock } from '../testClock.js';
import { insertRow } from '../testDatabase.js';

export const PASSWORD = 'correct-horse-42';
export const PIN = '240719';

const [passwordHash, pinHash] = await Promise.all([hash(PASSWORD), hash(PIN)]);
let clientCount = 0;

export function createClient(overrides = {}) {
  clientCount += 1;
  return insertRow('users', {
    externalId: `client${clientCount}`,
    clientNumber: String(clientCount).padStart(6, '0'),
    fullName: 'Eleanor Hartley',
    registeredEmail: `client${clientCount}@example.com`,
    dateOfBirth: '1968-04-23',
    status: 'active',
    passwordHash,
    pinHash,
    createdAt: clock.now(),
    ...overrides,
  });
}

/** Returns `client` with the token of a new session. */
export async function createSession(client, overrides = {}) {
  const token = generateToken();
  await insertRow('sessions', {
    userId: client.id,
    tokenHash: hashToken(token),
    state: 'active',
    issuedAt: clock.now(),
    lastActiveAt: clock.now(),
    expiresAt: addMinutes(clock.now(), 30),
    ...overrides,
  });
  return { ...client, token };
}

export async function createSignedInClient(overrides = {}) {
  return createSession(await createClient(overrides));
}

export async function createStaffMember(overrides = {}) {
  const token = generateToken();
  const staffMember = await insertRow('staff_tokens', {
    name: 'Priya Shah',
    roles: ['support', 'importer', 'publisher', 'approver'],
    tokenHash: hashToken(token),
    createdAt: clock.now(),
    expiresAt: addDays(clock.now(), 90),
    ...overrides,
  });
  return { ...staffMember, token };
}
