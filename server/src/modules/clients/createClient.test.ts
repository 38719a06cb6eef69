import { beforeEach, expect, it } from 'vitest';

import {
  getSessionState,
  listAuditRows,
  NEW_PASSWORD,
  NEW_PIN,
  postCredentialChange,
  postPin,
  readTemporaryCredential,
  signIn,
} from '../../../test/authRequests.js';
import { createClient, createStaffMember } from '../../../test/factories/accessFactories.js';
import { requestAs, runQueuedJobs, sentMail } from '../../../test/testApp.js';

const DETAILS = {
  externalId: 'j.whitcombe',
  clientNumber: '005130',
  fullName: 'James Whitcombe',
  registeredEmail: 'james@example.com',
  dateOfBirth: '1971-09-14',
};

let staffMember;

beforeEach(async () => {
  staffMember = await createStaffMember();
});

function postClient(overrides = {}) {
  return requestAs(staffMember)
    .post('/admin/clients')
    .send({ ...DETAILS, ...overrides });
}

it('returns the new client, awaiting their first password', async () => {
  const response = await postClient();

  expect(response).toMatchObject({
    status: 201,
    body: { ...DETAILS, status: 'tempCredential', hasUnsentMail: true },
  });
});

it('e-mails one invitation to the registered address', async () => {
  await postClient();

  await runQueuedJobs();

  expect(sentMail).toMatchObject([{ to: 'james@example.com', subject: 'Welcome to Wrenfield' }]);
});

it('leads from the invitation through a new password and PIN to an active session', async () => {
  await postClient();
  await runQueuedJobs();
  const client = await signIn(DETAILS, readTemporaryCredential(sentMail[0]));
  await postCredentialChange(client, { kind: 'password', newCredential: NEW_PASSWORD });

  await postPin(client, NEW_PIN);

  expect(await getSessionState(client)).toBe('active');
});

it('removes stray white space from pasted details', async () => {
  const response = await postClient({
    externalId: ' j.whitcombe ',
    clientNumber: '005130\n',
    fullName: ' James \n Whitcombe',
    registeredEmail: '\u202Ajames@example.com\u202C ',
  });

  expect(response.body).toMatchObject(DETAILS);
});

it.each([
  ['externalId', 'J.WHITCOMBE'],
  ['clientNumber', '005130'],
])('returns 409 when another client has the %s', async (field, value) => {
  await createClient({ [field]: value });

  const response = await postClient();

  expect(response).toMatchObject({ status: 409, body: { fieldErrors: [{ field, code: 'duplicate' }] } });
});

it.each([
  ['externalId', 'j whitcombe'],
  ['fullName', '   '],
  ['fullName', '\u200B'],
  ['registeredEmail', 'james@example'],
  ['registeredEmail', 'james@example.com.'],
  ['registeredEmail', 'james..whitcombe@example.com'],
  ['registeredEmail', 'james@example.com, other@example.com'],
  ['registeredEmail', 'james@example.com\r\nBcc: other@example.com'],
  ['dateOfBirth', '1971-02-30'],
  ['dateOfBirth', '2027-01-09'],
  ['dateOfBirth', '1071-09-14'],
])('refuses %s=%j', async (field, value) => {
  const response = await postClient({ [field]: value });

  expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field }] } });
});

it('audits the creation under the name of the member of staff', async () => {
  const response = await postClient();

  expect(await listAuditRows()).toMatchObject([
    { action: 'client.created', staff_name: 'Priya Shah', user_id: response.body.id },
  ]);
});
