import { randomInt } from 'node:crypto';

import { TEST_DATE_OF_BIRTH, TEST_PASSWORD, TEST_PIN } from '../../server/dev/seed/testLogins';
import { sendRequest, sendStaffRequest } from './api';
import { readTemporaryCredential } from './mailbox';

/** Creates a client who has received the invitation and has never signed in. */
export async function inviteClient(overrides = {}) {
  const clientNumber = String(randomInt(1e7, 1e8));
  const details = {
    externalId: `client${clientNumber}`,
    clientNumber,
    fullName: 'Eleanor Hartley',
    registeredEmail: `client${clientNumber}@example.com`,
    dateOfBirth: TEST_DATE_OF_BIRTH,
    ...overrides,
  };
  const { id } = await sendStaffRequest('POST', '/admin/clients', details);
  return { id, ...details, temporaryPassword: await readTemporaryCredential(details, 0) };
}

/** Creates a client with TEST_PASSWORD, TEST_PIN and no portfolio. `token` belongs to an active session. */
export async function createClient(overrides = {}) {
  const client = await inviteClient(overrides);
  const { token } = await sendRequest('POST', '/auth/sign-in', {
    body: { externalId: client.externalId, password: client.temporaryPassword },
  });
  await sendRequest('POST', '/auth/change-credential', {
    token,
    body: { kind: 'password', newCredential: TEST_PASSWORD },
  });
  await sendRequest('POST', '/auth/pin', { token, body: { pin: TEST_PIN } });
  return { ...client, token };
}
