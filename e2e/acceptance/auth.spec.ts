import { expect } from '@playwright/test';

import { sendStaffRequest } from '../support/api';
import { enterPin, openApp, pressButton, submitSignIn } from '../support/app';
import {
  expectHeading,
  getField,
  lockClient,
  NEUTRAL_MESSAGE,
  submitNewPassword,
  submitRecovery,
} from '../support/auth';
import { createClient, inviteClient } from '../support/clients';
import { listMail, readTemporaryCredential } from '../support/mailbox';
import { test } from '../support/test';

const ATTEMPTS_REMAINING = [4, 3, 2, 1];
const NEW_PIN = '583920';

function expectDashboard(page) {
  return expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
}

test('check 1: five wrong passwords lock the account', async ({ page }) => {
  const client = await createClient();
  await openApp(page);

  for (const attemptCount of ATTEMPTS_REMAINING) {
    await submitSignIn(page, client.externalId, 'wrong password 1');
    await expect(page.getByRole('alert')).toContainText(`${attemptCount} attempt`);
  }
  await submitSignIn(page, client.externalId, 'wrong password 1');

  await expect(page.getByRole('alert')).toContainText('Your account is locked.');
  await expect(page.getByRole('button', { name: 'Recover access' })).toBeVisible();
  expect(await sendStaffRequest('GET', `/admin/clients/${client.id}`)).toMatchObject({ status: 'locked' });
});

test('check 2: a temporary password recovers a locked account', async ({ page }) => {
  const client = await createClient();
  await lockClient(client);
  await openApp(page);
  await submitSignIn(page, client.externalId);

  await pressButton(page, 'Recover access');
  await submitRecovery(page, client, 'password');
  await submitSignIn(page, client.externalId, await readTemporaryCredential(client, 1));
  await expectHeading(page, 'Choose a new password');
  await submitNewPassword(page, 'orchard lane 42');

  await expectDashboard(page);
  // The invitation and one recovery e-mail.
  expect(await listMail(client)).toHaveLength(2);
});

test('check 3: an unknown user ID gets the neutral message and no e-mail', async ({ page }) => {
  const [client, laterClient] = await Promise.all([createClient(), createClient()]);
  await openApp(page);

  await pressButton(page, 'Forgot credentials');
  await submitRecovery(page, { ...client, externalId: `${client.externalId}x` }, 'password');

  await expect(page.getByRole('alert')).toHaveText(NEUTRAL_MESSAGE);
  // Mail is sent from a queue, so wait until a later request's e-mail has arrived.
  await pressButton(page, 'Forgot credentials');
  await submitRecovery(page, laterClient, 'password');
  await readTemporaryCredential(laterClient, 1);
  // The invitation only.
  expect(await listMail(client)).toHaveLength(1);
});

test('recovery scrolls the date of birth error into view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(page);
  await getField(page, 'User ID').fill('a.nobody');
  await pressButton(page, 'Forgot credentials');

  await pressButton(page, 'Send temporary password');

  await expect(page.getByText('Enter your date of birth')).toBeInViewport({ ratio: 1 });
});

test('a new client chooses a password and a PIN', async ({ page }) => {
  const client = await inviteClient();
  await openApp(page);

  await submitSignIn(page, client.externalId, client.temporaryPassword);
  await submitNewPassword(page, 'orchard lane 42');
  await expectHeading(page, 'Create your PIN');
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);

  await expectDashboard(page);
});

test('a temporary PIN recovers from five wrong PINs', async ({ page }) => {
  const client = await createClient();
  await openApp(page);
  await submitSignIn(page, client.externalId);
  for (const attemptCount of ATTEMPTS_REMAINING) {
    await enterPin(page, '999000');
    await expect(page.getByRole('alert')).toContainText(`${attemptCount} attempt`);
  }
  await enterPin(page, '999000');

  await pressButton(page, 'Recover access');
  await submitRecovery(page, client, 'PIN');
  const temporaryPin = await readTemporaryCredential(client, 1);
  await submitSignIn(page, client.externalId);
  await enterPin(page, temporaryPin);
  await expectHeading(page, 'Choose a new PIN');
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);

  await expectDashboard(page);
});
