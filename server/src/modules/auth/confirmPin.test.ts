import { expect, it } from 'vitest';

import {
  NEW_PIN,
  postCredentialChange,
  postPin,
  receiveTemporaryCredential,
  repeatInParallel,
  VOIDED_PIN,
  WRONG_PIN,
} from '../../../test/authRequests.js';
import { createSignedInClient, PIN } from '../../../test/factories/accessFactories.js';
import { context, requestAs } from '../../../test/testApp.js';
import { authenticateSession } from './authenticateSession.js';
import { confirmPin } from './confirmPin.js';

async function confirmClientPin(client, pin) {
  return confirmPin(context, await authenticateSession(context, client.token), pin);
}

it('accepts the correct PIN', async () => {
  const client = await createSignedInClient();

  await expect(confirmClientPin(client, PIN)).resolves.toBeUndefined();
});

it('shares one counter with PIN entry and PIN change', async () => {
  const client = await createSignedInClient();
  await postPin(client, WRONG_PIN);
  await postCredentialChange(client, { kind: 'pin', currentCredential: WRONG_PIN, newCredential: NEW_PIN });

  await expect(confirmClientPin(client, WRONG_PIN)).rejects.toMatchObject({
    code: 'incorrect_pin',
    details: { attemptsRemaining: 2 },
  });
});

it('locks on the fifth wrong PIN', async () => {
  const client = await createSignedInClient({ failedPinCount: 4 });

  await expect(confirmClientPin(client, WRONG_PIN)).rejects.toMatchObject({ code: 'account_locked' });
});

it('refuses a temporary PIN', async () => {
  const client = await createSignedInClient();
  const temporaryPin = await receiveTemporaryCredential(client, 'pin');

  await expect(confirmClientPin(client, temporaryPin)).rejects.toMatchObject({ code: 'incorrect_pin' });
});

it('sends a client with a voided PIN to PIN recovery', async () => {
  const client = await createSignedInClient(VOIDED_PIN);

  await expect(confirmClientPin(client, PIN)).rejects.toMatchObject({ details: { lockoutKind: 'pin' } });
});

it('refuses a session that ended after its request was authenticated', async () => {
  const client = await createSignedInClient();
  const session = await authenticateSession(context, client.token);
  await requestAs(client).post('/auth/sign-out');

  await expect(confirmPin(context, session, PIN)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('completes more parallel confirmations than the pool has connections', async () => {
  const client = await createSignedInClient();

  await expect(repeatInParallel(20, () => confirmClientPin(client, PIN))).resolves.toHaveLength(20);
});
