import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { enterPin, openApp, openTab, pressButton, signIn } from '../support/app';
import { captureState } from '../support/captureState';
import { createClient } from '../support/clients';
import {
  failRequests,
  goOffline,
  restoreRequests,
  suspendRequests,
  transformResponses,
} from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'Lady Alexandra Wilhelmina Featherstonehaugh-Cholmondeley OBE';
const EVENTS_PATH = '/me/security-events';

const SECURITY_EVENTS = [
  ['signed_in', '2027-01-08T09:41Z'],
  ['password_changed', '2027-01-06T20:15Z'],
  ['temporary_password_used', '2027-01-06T20:14Z'],
  ['temporary_password_requested', '2027-01-06T20:11Z'],
  ['locked', '2027-01-06T20:09Z'],
  ['password_rejected', '2027-01-06T20:09Z'],
  ['details_corrected', '2026-12-18T11:30Z'],
].map(([type, occurredAt], index) => ({ id: String(index), type, occurredAt }));

async function openProfile(page, client = TEST_LOGINS.established) {
  await signIn(page, client);
  await openTab(page, 'Profile');
}

test('profile and its dialogs', async ({ page }) => {
  await openProfile(page);
  await captureState(page, 'profile-loaded', 'Client 004217');

  await pressButton(page, 'Appearance, System');
  await captureState(page, 'profile-appearance', 'Follows your phone’s setting');
  await page.getByRole('radio', { name: 'System' }).click();

  await pressButton(page, 'Sign out');
  await captureState(page, 'profile-sign-out', 'Sign out?');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Reporting currency, GBP');
  await captureState(page, 'profile-currency', 'Pound sterling');
});

test('profile with a long name and no earlier sign-in', async ({ page }) => {
  await transformResponses(page, '/me', (body) => ({ ...body, fullName: LONG_NAME, previousSignInAt: null }));
  await openProfile(page);
  await captureState(page, 'profile-long-name', 'This is your first sign-in');
});

test('profile while loading', async ({ page }) => {
  await suspendRequests(page, '/me');
  await openProfile(page);
  await captureState(page, 'profile-loading', 'Preferences');
});

test('profile after an error, and offline', async ({ page }) => {
  await failRequests(page, '/me');
  await openProfile(page);
  await captureState(page, 'profile-error', 'We couldn’t load your details');

  await restoreRequests(page);
  await goOffline(page);
  await openApp(page);
  await openTab(page, 'Profile');
  await captureState(page, 'profile-offline', 'Your details will load');
});

test('change password', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Change password');
  await captureState(page, 'profile-change-password', 'Choose a new password');

  await page.getByLabel('New password', { exact: true }).fill('short');
  await pressButton(page, 'Change password');
  await captureState(page, 'profile-change-password-errors', 'Enter your current password');
});

test('change PIN', async ({ page }) => {
  await openProfile(page, await createClient());
  await pressButton(page, 'Change PIN');
  await captureState(page, 'profile-change-pin', 'Change your PIN');

  await enterPin(page, '918273');
  await captureState(page, 'profile-change-pin-incorrect', '4 attempts remaining');

  await enterPin(page);
  await captureState(page, 'profile-change-pin-new', 'Choose a new PIN');

  await failRequests(page, '/auth/change-credential');
  await enterPin(page, '730158');
  await enterPin(page, '730158');
  await captureState(page, 'profile-change-pin-unconfirmed', 'Check your PIN');
});

for (const [state, expectedText, prepareRequests] of [
  [
    'loaded',
    'Account locked',
    (page) => transformResponses(page, EVENTS_PATH, () => ({ items: SECURITY_EVENTS })),
  ],
  ['empty', 'No activity yet', (page) => transformResponses(page, EVENTS_PATH, () => ({ items: [] }))],
  ['loading', 'Recent activity', (page) => suspendRequests(page, EVENTS_PATH)],
]) {
  test(`recent activity: ${state}`, async ({ page }) => {
    await prepareRequests(page);
    await openProfile(page);
    await pressButton(page, 'Recent activity');
    await captureState(page, `profile-activity-${state}`, expectedText);
  });
}

test('recent activity after an error, and offline', async ({ page }) => {
  await failRequests(page, EVENTS_PATH);
  await openProfile(page);
  await pressButton(page, 'Recent activity');
  await captureState(page, 'profile-activity-error', 'We couldn’t load your activity');

  await restoreRequests(page);
  await goOffline(page);
  await captureState(page, 'profile-activity-offline', 'This needs a connection');
});

test('legal notices', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Legal notices');
  await captureState(page, 'profile-legal-notices', 'Font licences');

  await page.getByRole('button', { name: 'Investment risk' }).click();
  await captureState(page, 'profile-legal-notice', 'Your capital is at risk');
});
