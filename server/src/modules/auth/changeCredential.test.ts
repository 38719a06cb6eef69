import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  NEW_PASSWORD,
  NEW_PIN,
  postCredentialChange,
  postPin,
  postRecovery,
  postSignIn,
  receiveTemporaryCredential,
  signIn,
  WRONG_PIN,
} from '../../../test/authRequests.js';
import {
  createClient,
  createSession,
  createSignedInClient,
  PASSWORD,
  PIN,
} from '../../../test/factories/accessFactories.js';
import { runQueuedJobs, sentMail } from '../../../test/testApp.js';

describe.each([
  {
    change: { kind: 'password', currentCredential: PASSWORD, newCredential: NEW_PASSWORD },
    otherKind: 'pin',
    tryCredential: postSignIn,
  },
  {
    change: { kind: 'pin', currentCredential: PIN, newCredential: NEW_PIN },
    otherKind: 'password',
    tryCredential: async (client, pin) => postPin(await signIn(client), pin),
  },
])('changing the $change.kind', ({ change, otherKind, tryCredential }) => {
  const { kind, currentCredential, newCredential } = change;

  it('makes the new credential work', async () => {
    const client = await createSignedInClient();

    await postCredentialChange(client, change);

    expect((await tryCredential(client, newCredential)).status).toBe(200);
  });

  it('makes the old credential fail', async () => {
    const client = await createSignedInClient();

    await postCredentialChange(client, change);

    expect((await tryCredential(client, currentCredential)).body.attemptsRemaining).toBe(4);
  });

  it('keeps this session', async () => {
    const client = await createSignedInClient();

    await postCredentialChange(client, change);

    expect(await getSessionState(client)).toBe('active');
  });

  it('revokes the other sessions', async () => {
    const otherSession = await createSignedInClient();

    await postCredentialChange(await createSession(otherSession), change);

    expect(await getSessionState(otherSession)).toBe('unauthenticated');
  });

  it('voids a temporary credential of its kind', async () => {
    const client = await createSignedInClient();
    const temporaryCredential = await receiveTemporaryCredential(client, kind);

    await postCredentialChange(client, change);

    expect((await tryCredential(client, temporaryCredential)).body.attemptsRemaining).toBe(4);
  });

  it('voids the queued mail of its kind only', async () => {
    const client = await createSignedInClient();
    await Promise.all([postRecovery(client, kind), postRecovery(client, otherKind)]);

    await postCredentialChange(client, change);

    await runQueuedJobs();
    expect(sentMail.map(({ subject }) => subject.toLowerCase())).toEqual([
      expect.stringContaining(otherKind),
    ]);
  });

  it('requires the current credential in an active session', async () => {
    const response = await postCredentialChange(await createSignedInClient(), { kind, newCredential });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'currentCredential', code: 'required' }]);
  });

  it('counts a wrong current credential', async () => {
    const client = await createSignedInClient();

    const response = await postCredentialChange(client, { ...change, currentCredential: WRONG_PIN });

    expect(response).toMatchObject({
      status: 422,
      body: { code: `incorrect_${kind}`, attemptsRemaining: 4 },
    });
  });

  it('locks on the fifth wrong current credential', async () => {
    const client = await createSignedInClient({ failedPasswordCount: 4, failedPinCount: 4 });

    const response = await postCredentialChange(client, { ...change, currentCredential: WRONG_PIN });

    expect(response).toMatchObject({ status: 423, body: { lockoutKind: kind } });
  });

  it('refuses a new credential that breaks a rule', async () => {
    const client = await createSignedInClient();

    const response = await postCredentialChange(client, { ...change, newCredential: '111111' });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field: 'newCredential' }] } });
  });

  it('refuses the current credential as the new one', async () => {
    const client = await createSignedInClient();

    const response = await postCredentialChange(client, { ...change, newCredential: currentCredential });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'newCredential', code: 'unchanged' }]);
  });

  it.each(['pin_required', 'pin_setup_required', `${otherKind}_change_required`])(
    'is refused in the state %s',
    async (state) => {
      const client = await createSession(await createClient(), { state });

      const response = await postCredentialChange(client, change);

      expect(response).toMatchObject({ status: 401, body: { code: state } });
    },
  );
});
