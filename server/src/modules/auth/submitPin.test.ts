import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  getUserRow,
  NEW_PIN,
  postPin,
  repeatInSequence,
  signIn,
  WRONG_PIN,
} from '../../../test/authRequests.js';
import {
  createClient,
  createSession,
  createSignedInClient,
  PIN,
} from '../../../test/factories/accessFactories.js';

describe('PIN setup', () => {
  it('activates the session', async () => {
    const client = await signIn(await createClient({ pinHash: null }));

    await postPin(client, NEW_PIN);

    expect(await getSessionState(client)).toBe('active');
  });

  it('sets the PIN of later sign-ins', async () => {
    const client = await createClient({ pinHash: null });
    await postPin(await signIn(client), NEW_PIN);

    const response = await postPin(await signIn(client), WRONG_PIN);

    expect(response.body.code).toBe('incorrect_pin');
  });

  it('is safe to repeat after a lost reply', async () => {
    const client = await signIn(await createClient({ pinHash: null }));
    await postPin(client, NEW_PIN);

    const response = await postPin(client, NEW_PIN);

    expect(response.body.sessionState).toBe('active');
  });

  it('refuses a plain sequence', async () => {
    const client = await signIn(await createClient({ pinHash: null }));

    const response = await postPin(client, '123456');

    expect(response.body.fieldErrors).toMatchObject([{ field: 'pin', code: 'sequence' }]);
  });
});

describe('PIN entry', () => {
  it('activates the session with the correct PIN', async () => {
    const client = await signIn(await createClient());

    await postPin(client, PIN);

    expect(await getSessionState(client)).toBe('active');
  });

  it('resets the counter with the correct PIN', async () => {
    const client = await signIn(await createClient({ failedPinCount: 4 }));

    await postPin(client, PIN);

    expect((await getUserRow(client)).failed_pin_count).toBe(0);
  });

  it.each(['pin_required', 'active'])('counts a wrong PIN in the state %s', async (state) => {
    const client = await createSession(await createClient(), { state });

    const response = await postPin(client, WRONG_PIN);

    expect(response).toMatchObject({ status: 422, body: { code: 'incorrect_pin', attemptsRemaining: 4 } });
  });

  it('locks after 3 wrong PINs, a new sign-in and 2 more', async () => {
    const firstSession = await signIn(await createClient());
    await repeatInSequence(3, () => postPin(firstSession, WRONG_PIN));
    const secondSession = await signIn(firstSession);

    const responses = await repeatInSequence(2, () => postPin(secondSession, WRONG_PIN));

    expect(responses.at(-1)).toMatchObject({ status: 423, body: { lockoutKind: 'pin' } });
  });

  it("revokes the client's other sessions on the fifth wrong PIN", async () => {
    const otherSession = await createSignedInClient({ failedPinCount: 4 });

    await postPin(await signIn(otherSession), WRONG_PIN);

    expect(await getSessionState(otherSession)).toBe('unauthenticated');
  });

  it.each(['password_change_required', 'pin_change_required'])('cannot skip the state %s', async (state) => {
    const client = await createSession(await createClient(), { state });

    const response = await postPin(client, PIN);

    expect(response).toMatchObject({ status: 401, body: { code: state } });
  });
});
