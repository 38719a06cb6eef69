import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { enterPin, openApp, openTab, pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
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

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `profile-${name}`);
}

test('profile and its dialogs', async ({ page }) => {
  await openProfile(page);
  await captureWithText(page, 'Client 004217', 'loaded');

  await pressButton(page, 'Appearance, System');
  await captureScreen(page, 'profile-appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Reporting currency, GBP');
  await captureWithText(page, 'Pound sterling', 'currency');
});

test('profile with a long name and no earlier sign-in', async ({ page }) => {
  await transformResponses(page, '/me', (body) => ({ ...body, fullName: LONG_NAME, previousSignInAt: null }));
  await openProfile(page);
  await captureWithText(page, 'This is your first sign-in', 'long-name');
});

test('profile while loading', async ({ page }) => {
  await suspendRequests(page, '/me');
  await openProfile(page);
  await captureScreen(page, 'profile-loading');
});

test('profile after an error, and offline', async ({ page }) => {
  await failRequests(page, '/me');
  await openProfile(page);
  await captureWithText(page, 'We couldn’t load your details', 'error');

  await restoreRequests(page);
  await goOffline(page);
  await openApp(page);
  await openTab(page, 'Profile');
  await captureWithText(page, 'Your details will load', 'offline');
});

test('change password', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Change password');
  await captureWithText(page, 'Choose a new password', 'change-password');

  await page.getByLabel('New password', { exact: true }).fill('short');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'profile-change-password-errors');
});

test('change PIN', async ({ page }) => {
  await openProfile(page, await createClient());
  await pressButton(page, 'Change PIN');
  await captureWithText(page, 'Change your PIN', 'change-pin');

  await enterPin(page, '918273');
  await captureWithText(page, '4 attempts remaining', 'change-pin-incorrect');

  await enterPin(page);
  await captureWithText(page, 'Choose a new PIN', 'change-pin-new');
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
    await captureWithText(page, expectedText, `activity-${state}`);
  });
}

test('recent activity after an error, and offline', async ({ page }) => {
  await failRequests(page, EVENTS_PATH);
  await openProfile(page);
  await pressButton(page, 'Recent activity');
  await captureWithText(page, 'We couldn’t load your activity', 'activity-error');

  await restoreRequests(page);
  await goOffline(page);
  await captureWithText(page, 'This needs a connection', 'activity-offline');
});

test('legal notices', async ({ page }) => {
  await openProfile(page);
  await pressButton(page, 'Legal notices');
  await captureWithText(page, 'Font licences', 'legal-notices');

  await page.getByRole('button', { name: 'Investment risk' }).click();
  await captureWithText(page, 'Your capital is at risk', 'legal-notice');
});
