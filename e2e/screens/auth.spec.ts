import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { enterPin, openApp, pressButton, signIn, submitSignIn } from '../support/app';
import { getField, lockClient, submitNewPassword, submitRecovery } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { createClient, inviteClient } from '../support/clients';
import { readTemporaryCredential } from '../support/mailbox';
import { failRequests, goOffline, suspendRequests } from '../support/network';
import { test } from '../support/test';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await captureScreen(page, name);
}

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureWithText(page, 'Forgot credentials', 'sign-in');

  await pressButton(page, 'Sign in');
  await captureWithText(page, 'Enter your user ID', 'sign-in-field-errors');

  await submitSignIn(page, 'a.nobody');
  await captureWithText(page, 'Incorrect user ID or password', 'sign-in-incorrect');

  await failRequests(page, '/auth/sign-in', 423, 'account_suspended');
  await submitSignIn(page, 'a.nobody');
  await captureWithText(page, 'Your online access is suspended.', 'sign-in-suspended');

  await suspendRequests(page, '/auth/sign-in');
  await submitSignIn(page, 'a.nobody');
  await captureScreen(page, 'sign-in-loading');
});

test('sign-in offline', async ({ page }) => {
  await goOffline(page);
  await openApp(page);
  await submitSignIn(page, 'a.nobody');
  await captureWithText(page, 'We can’t reach the bank', 'sign-in-offline');
});

test('lockout and recovery', async ({ page }) => {
  const client = await createClient();
  await lockClient(client);
  await openApp(page);
  await submitSignIn(page, client.externalId);
  await captureWithText(page, 'Your account is locked.', 'sign-in-locked');

  await pressButton(page, 'Recover access');
  await captureWithText(page, 'Date of birth', 'recovery');

  await page.getByRole('radio', { name: 'PIN' }).click();
  await pressButton(page, 'Send temporary PIN');
  await captureWithText(page, 'Enter your date of birth', 'recovery-field-errors');

  await submitRecovery(page, client, 'PIN');
  await captureScreen(page, 'sign-in-recovery-requested');
});

test('first sign-in', async ({ page }) => {
  const client = await inviteClient();
  await openApp(page);
  await submitSignIn(page, client.externalId, client.temporaryPassword);
  await captureWithText(page, 'Choose a new password', 'password-change');

  await getField(page, 'New password').fill('orchard lane');
  await pressButton(page, 'Change password');
  await captureWithText(page, 'Include a digit', 'password-change-field-errors');

  await submitNewPassword(page, 'orchard lane 42');
  await captureWithText(page, 'Create your PIN', 'pin-setup');

  await enterPin(page, '123456');
  await captureWithText(page, 'a sequence of digits', 'pin-setup-refused');

  await enterPin(page);
  await captureWithText(page, 'Confirm your PIN', 'pin-setup-confirmation');
});

test('PIN entry and PIN change', async ({ page }) => {
  const client = await createClient();
  await openApp(page);
  await submitSignIn(page, client.externalId);
  await enterPin(page, '9990');
  await captureScreen(page, 'pin-entry');

  await enterPin(page, '00');
  await captureWithText(page, '4 attempts remaining', 'pin-entry-incorrect');

  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'pin-entry-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Forgot PIN');
  await submitRecovery(page, client, 'PIN');
  const temporaryPin = await readTemporaryCredential(client, 1);
  await submitSignIn(page, client.externalId);
  await enterPin(page, temporaryPin);
  await captureWithText(page, 'Choose a new PIN', 'pin-change');
});

test('timeouts', async ({ page }) => {
  const signedInAt = Date.now();
  // A fixed clock holds the countdown still for the captures.
  const setElapsedSeconds = (seconds) => page.clock.setFixedTime(signedInAt + seconds * 1000);
  await setElapsedSeconds(0);
  await signIn(page, TEST_LOGINS.established);

  await setElapsedSeconds(275);
  await captureWithText(page, 'Locking in 25 seconds', 'timeout-idle-warning');

  await setElapsedSeconds(1700);
  await captureWithText(page, 'Locked after 5 minutes', 'pin-entry-idle');

  await enterPin(page);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await setElapsedSeconds(1775);
  await captureWithText(page, 'Your session ends in 25 seconds', 'timeout-absolute-warning');

  await setElapsedSeconds(1800);
  await captureWithText(page, 'Your session has timed out', 'sign-in-expired');

  await goOffline(page);
  await openApp(page);
  await captureWithText(page, 'Unlock your saved figures', 'pin-entry-offline');
});
