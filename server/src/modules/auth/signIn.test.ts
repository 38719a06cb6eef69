import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  getUserRow,
  listAuditRows,
  PASSWORD_LOCKOUT,
  PIN_LOCKOUT,
  postSignIn,
  repeatInSequence,
  signIn,
  VOIDED_PIN,
  WRONG_PASSWORD,
} from '../../../test/authRequests.js';
import { createClient, createSignedInClient } from '../../../test/factories/accessFactories.js';
import { pool } from '../../../test/testDatabase.js';
import { hashToken } from '../../http/bearerTokens.js';

const SUSPENSION = { suspendedAt: new Date('2027-01-07T10:00:00Z') };

describe('a correct password', () => {
  it('opens a 30-minute session that awaits the PIN', async () => {
    const client = await createClient();

    const response = await postSignIn(client);

    expect(response.body).toEqual({
      token: expect.stringMatching(/^[0-9a-f]{64}$/),
      userId: client.id,
      sessionState: 'pin_required',
      expiresInSeconds: 1800,
      idleTimeoutSeconds: 300,
    });
  });

  it('leads to PIN setup when the client never had a PIN', async () => {
    const response = await postSignIn(await createClient({ pinHash: null }));

    expect(response.body.sessionState).toBe('pin_setup_required');
  });

  it('matches a user ID in any case and with surrounding spaces', async () => {
    await createClient({ externalId: 'E.Hartley' });

    const response = await postSignIn({ externalId: ' e.HARTLEY ' });

    expect(response.status).toBe(200);
  });

  it('stores the hash of the token', async () => {
    const { token } = await signIn(await createClient());

    const { rows } = await pool.query('SELECT token_hash FROM sessions');
    expect(rows).toEqual([{ token_hash: hashToken(token) }]);
  });

  it('resets the password counter but not the PIN counter', async () => {
    const client = await createClient({ failedPasswordCount: 4, failedPinCount: 3 });

    await signIn(client);

    expect(await getUserRow(client)).toMatchObject({ failed_password_count: 0, failed_pin_count: 3 });
  });

  it('is audited', async () => {
    const client = await signIn(await createClient());

    expect(await listAuditRows()).toMatchObject([{ action: 'client.signed_in', user_id: client.id }]);
  });

  it.each([
    ['a password lockout', 'password', PASSWORD_LOCKOUT],
    ['a PIN lockout', 'pin', PIN_LOCKOUT],
    ['both lockouts', 'password', { ...PASSWORD_LOCKOUT, ...PIN_LOCKOUT }],
    ['a voided PIN', 'pin', VOIDED_PIN],
  ])('is refused after %s, naming the %s for recovery', async (_cause, lockoutKind, overrides) => {
    const response = await postSignIn(await createClient(overrides));

    expect(response).toMatchObject({ status: 423, body: { code: 'account_locked', lockoutKind } });
  });

  it('is refused during a suspension', async () => {
    const response = await postSignIn(await createClient(SUSPENSION));

    expect(response).toMatchObject({ status: 423, body: { code: 'account_suspended' } });
  });
});

describe('a wrong password', () => {
  it('counts down the attempts and locks on the fifth', async () => {
    const client = await createClient();

    const responses = await repeatInSequence(5, () => postSignIn(client, WRONG_PASSWORD));

    expect(responses.map(({ status, body }) => [status, body.attemptsRemaining])).toEqual([
      [401, 4],
      [401, 3],
      [401, 2],
      [401, 1],
      [423, undefined],
    ]);
  });

  it('sets the status to locked on the fifth attempt', async () => {
    const client = await createClient({ failedPasswordCount: 4 });

    await postSignIn(client, WRONG_PASSWORD);

    expect((await getUserRow(client)).status).toBe('locked');
  });

  it("revokes the client's sessions on the fifth attempt", async () => {
    const client = await createSignedInClient({ failedPasswordCount: 4 });

    await postSignIn(client, WRONG_PASSWORD);

    expect(await getSessionState(client)).toBe('unauthenticated');
  });

  it('is audited along with the lockout that it causes', async () => {
    await postSignIn(await createClient({ failedPasswordCount: 4 }), WRONG_PASSWORD);

    expect(await listAuditRows()).toMatchObject([
      { action: 'password.rejected' },
      { action: 'client.locked' },
    ]);
  });

  it.each([
    ['a suspension', SUSPENSION],
    ['a PIN lockout', PIN_LOCKOUT],
  ])('does not reveal %s', async (_state, overrides) => {
    const response = await postSignIn(await createClient(overrides), WRONG_PASSWORD);

    expect(response.body).toMatchObject({ code: 'invalid_credentials', attemptsRemaining: 4 });
  });
});
