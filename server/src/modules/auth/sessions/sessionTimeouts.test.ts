import { describe, expect, it } from 'vitest';

import { getSessionState, postPin, repeatInSequence, WRONG_PIN } from '../../../../test/authRequests.js';
import {
  createClient,
  createSession,
  createSignedInClient,
  PIN,
} from '../../../../test/factories/accessFactories.js';
import { createCashAccount, createPortfolio } from '../../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';

function postKeepAlive(client) {
  return requestAs(client).post('/auth/keep-alive');
}

function keepActiveForMinutes(client, minuteCount) {
  return repeatInSequence(minuteCount, () => {
    clock.advanceTime({ minutes: 1 });
    return postKeepAlive(client);
  });
}

describe('the idle timeout', () => {
  it.each([
    [299, 'active'],
    [300, 'pin_required'],
  ])('leaves a session that was idle for %i seconds %s', async (seconds, expectedState) => {
    const client = await createSignedInClient();

    clock.advanceTime({ seconds });

    expect(await getSessionState(client)).toBe(expectedState);
  });

  it('restarts with a request', async () => {
    const client = await createSignedInClient();
    clock.advanceTime({ minutes: 4 });
    await requestAs(client).get('/me');

    clock.advanceTime({ minutes: 4 });

    expect(await getSessionState(client)).toBe('active');
  });

  it('does not restart with the balance poll', async () => {
    const client = await createSignedInClient();
    const account = await createCashAccount(await createPortfolio(client));
    clock.advanceTime({ seconds: 290 });
    await requestAs(client).get(`/cash-accounts/${account.id}/available`).expect(200);

    clock.advanceTime({ seconds: 10 });

    expect(await getSessionState(client)).toBe('pin_required');
  });

  it.each([
    ['the correct PIN', 'active', PIN],
    ['a wrong PIN', 'pin_required', WRONG_PIN],
  ])('followed by %s leaves the session %s', async (_description, expectedState, pin) => {
    const client = await createSignedInClient();
    clock.advanceTime({ minutes: 20 });

    await postPin(client, pin);

    expect(await getSessionState(client)).toBe(expectedState);
  });

  it.each(['pin_setup_required', 'pin_required', 'password_change_required', 'pin_change_required'])(
    'ends a sign-in left in the state %s',
    async (state) => {
      const client = await createSession(await createClient(), { state });
      clock.advanceTime({ minutes: 5 });

      const response = await postPin(client, PIN);

      expect(response.body.code).toBe('unauthenticated');
    },
  );
});

describe('keep-alive', () => {
  it('keeps a client who reads for 8 minutes signed in', async () => {
    const client = await createSignedInClient();

    await keepActiveForMinutes(client, 8);

    expect(await getSessionState(client)).toBe('active');
  });

  it('restarts the idle timeout even just after another request', async () => {
    const client = await createSignedInClient();
    clock.advanceTime({ seconds: 5 });

    await postKeepAlive(client);

    clock.advanceTime({ seconds: 299 });
    expect(await getSessionState(client)).toBe('active');
  });

  it('cannot revive an idle session', async () => {
    const client = await createSignedInClient();
    clock.advanceTime({ minutes: 5 });

    await postKeepAlive(client);

    expect(await getSessionState(client)).toBe('pin_required');
  });

  it('reports the seconds until the session expires', async () => {
    const client = await createSignedInClient();
    clock.advanceTime({ seconds: 100 });

    const response = await postKeepAlive(client);

    expect(response.body.expiresInSeconds).toBe(1700);
  });

  it('cannot extend a session beyond 30 minutes', async () => {
    const client = await createSignedInClient();

    await keepActiveForMinutes(client, 30);

    expect(await getSessionState(client)).toBe('unauthenticated');
  });
});

describe('sign-out', () => {
  it.each(['active', 'pin_required', 'password_change_required'])(
    'ends a session that is %s',
    async (state) => {
      const client = await createSession(await createClient(), { state });

      await requestAs(client).post('/auth/sign-out');

      expect(await getSessionState(client)).toBe('unauthenticated');
    },
  );

  it("leaves the client's other sessions", async () => {
    const otherSession = await createSignedInClient();

    await requestAs(await createSession(otherSession)).post('/auth/sign-out');

    expect(await getSessionState(otherSession)).toBe('active');
  });
});
