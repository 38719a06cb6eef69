import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  getUserRow,
  NEW_PIN,
  PASSWORD_LOCKOUT,
  PIN_LOCKOUT,
  postCredentialChange,
  postPin,
  postSignIn,
  receiveTemporaryCredential,
  repeatInSequence,
  signIn,
  VOIDED_PIN,
  WRONG_PIN,
} from '../../../../test/authRequests.js';
import { createClient, PIN } from '../../../../test/factories/accessFactories.js';
import { clock } from '../../../../test/testClock.js';

/** Returns a client who has received `temporaryPin` and reached PIN entry. */
async function createClientAtPinEntry(overrides = {}) {
  const client = await createClient(overrides);
  const temporaryPin = await receiveTemporaryCredential(client, 'pin');
  return { ...(await signIn(client)), temporaryPin };
}

describe.each([
  ['no lockout', {}],
  ['a PIN lockout', PIN_LOCKOUT],
  ['a voided PIN', VOIDED_PIN],
])('with %s', (_description, overrides) => {
  it('forces a PIN change', async () => {
    const client = await createClientAtPinEntry(overrides);

    await postPin(client, client.temporaryPin);

    expect(await getSessionState(client)).toBe('pin_change_required');
  });

  it('sets the status tempCredential', async () => {
    const client = await createClientAtPinEntry(overrides);

    await postPin(client, client.temporaryPin);

    expect((await getUserRow(client)).status).toBe('tempCredential');
  });

  it('activates the session after the change', async () => {
    const client = await createClientAtPinEntry(overrides);
    await postPin(client, client.temporaryPin);

    await postCredentialChange(client, { kind: 'pin', newCredential: NEW_PIN });

    expect(await getSessionState(client)).toBe('active');
  });

  it('allows 5 wrong tries', async () => {
    const client = await createClientAtPinEntry(overrides);

    const responses = await repeatInSequence(5, () => postPin(client, WRONG_PIN));

    expect(responses.map(({ status }) => status)).toEqual([422, 422, 422, 422, 423]);
  });

  it('no longer opens PIN entry after 5 wrong tries', async () => {
    const client = await createClientAtPinEntry(overrides);
    await repeatInSequence(5, () => postPin(client, WRONG_PIN));

    const response = await postSignIn(client);

    expect(response.body).toMatchObject({ code: 'account_locked', lockoutKind: 'pin' });
  });
});

it('leaves the real PIN working until it is used', async () => {
  const response = await postPin(await createClientAtPinEntry(), PIN);

  expect(response.body.sessionState).toBe('active');
});

it('is the only PIN that works after a PIN lockout', async () => {
  const response = await postPin(await createClientAtPinEntry(PIN_LOCKOUT), PIN);

  expect(response.body).toMatchObject({ code: 'incorrect_pin', attemptsRemaining: 4 });
});

it('is voided by 5 wrong tries that a correct PIN interrupts', async () => {
  const client = await createClientAtPinEntry();
  await repeatInSequence(4, () => postPin(client, WRONG_PIN));
  await postPin(client, PIN);
  await postPin(client, WRONG_PIN);

  const response = await postPin(client, client.temporaryPin);

  expect(response.body.code).toBe('incorrect_pin');
});

it('does not let the locked PIN work when it expires during PIN entry', async () => {
  const client = await createClient(PIN_LOCKOUT);
  await receiveTemporaryCredential(client, 'pin');
  clock.advanceTime({ hours: 23, minutes: 59 });
  const session = await signIn(client);
  clock.advanceTime({ minutes: 1 });

  const response = await postPin(session, PIN);

  expect(response.body).toMatchObject({ code: 'account_locked', lockoutKind: 'pin' });
});

it('does not clear a password lockout', async () => {
  const client = await createClient(PASSWORD_LOCKOUT);
  await receiveTemporaryCredential(client, 'pin');

  const response = await postSignIn(client);

  expect(response.body).toMatchObject({ code: 'account_locked', lockoutKind: 'password' });
});

it('is not accepted as a password', async () => {
  const client = await createClient();

  const response = await postSignIn(client, await receiveTemporaryCredential(client, 'pin'));

  expect(response.body.code).toBe('invalid_credentials');
});

it('sends a client who abandons the change back to recovery, not to PIN setup', async () => {
  const client = await createClientAtPinEntry();
  await postPin(client, client.temporaryPin);

  const response = await postSignIn(client);

  expect(response.body).toMatchObject({ code: 'account_locked', lockoutKind: 'pin' });
});

it('cannot become the first PIN', async () => {
  const client = await createClientAtPinEntry({ pinHash: null });

  const response = await postPin(client, client.temporaryPin);

  expect(response.body.fieldErrors).toMatchObject([{ field: 'pin', code: 'unchanged' }]);
});
