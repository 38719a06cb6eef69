import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createClient } from '../support/clients';
import { getHeading, scrollToHeading, signInWithPortfolio } from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { failRequests, goOffline, goOnline, suspendRequests } from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'The Featherstonehaugh-Cholmondeley Family Settlement of 1987';

test.describe('Dashboard', () => {
  test('loaded', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await expect(page.getByTestId('total-wealth')).toBeVisible();
    await captureScreen(page, 'dashboard');

    await scrollToHeading(page, 'Asset allocation');
    await captureScreen(page, 'dashboard-allocation');

    await scrollToHeading(page, 'Upcoming maturities');
    await captureScreen(page, 'dashboard-maturities');
  });

  test('with amounts hidden', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await pressButton(page, 'Hide amounts');
    await expect(page.getByTestId('total-wealth')).toHaveText('£••••');
    await captureScreen(page, 'dashboard-amounts-hidden');
  });

  test('loading', async ({ page }) => {
    await suspendRequests(page, '/dashboard');
    await signIn(page, TEST_LOGINS.established);
    await expect(page.getByLabel('Loading your dashboard')).toBeVisible();
    await captureScreen(page, 'dashboard-loading');
  });

  test('after a server error', async ({ page }) => {
    await failRequests(page, '/dashboard');
    await signIn(page, TEST_LOGINS.established);
    await expect(getHeading(page, 'We couldn’t load your dashboard')).toBeVisible();
    await captureScreen(page, 'dashboard-error');
  });

  test('offline, then after a failed refresh', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await expect(page.getByTestId('total-wealth')).toBeVisible();
    await goOffline(page);
    await expect(page.getByRole('button', { name: 'New payment' })).toBeDisabled();
    await captureScreen(page, 'dashboard-offline');

    await failRequests(page, '/dashboard');
    await goOnline(page);
    await expect(page.getByText('We couldn’t refresh this.')).toBeVisible();
    await captureScreen(page, 'dashboard-refresh-failed');
  });

  test('without portfolios', async ({ page }) => {
    await signIn(page, await createClient());
    await expect(getHeading(page, 'No portfolios yet')).toBeVisible();
    await captureScreen(page, 'dashboard-no-portfolios');
  });

  test('with large amounts and long names', async ({ page }) => {
    await signInWithPortfolio(
      page,
      {
        name: LONG_NAME,
        holdings: [
          {
            name: LONG_NAME,
            asset_class: 'fixed_income',
            market_value_local: '148000000.00',
            maturity_date: getRelativeDate(10),
          },
        ],
        snapshots: Array.from({ length: 400 }, (_, index) => ({
          date: getRelativeDate(-2 - index),
          value_base: 130_000_000 - 50_000 * index,
        })),
      },
      { fullName: LONG_NAME },
    );
    await captureScreen(page, 'dashboard-large');

    await scrollToHeading(page, 'Asset allocation');
    await captureScreen(page, 'dashboard-large-allocation');
  });

  test('with a negative class', async ({ page }) => {
    await signInWithPortfolio(page, {
      holdings: [
        { market_value_local: '80000.00' },
        { asset_class: 'fixed_income', market_value_local: '40000.00' },
      ],
      cashAccounts: [{ ledger_balance: '-20000.00' }],
    });
    await scrollToHeading(page, 'Asset allocation');
    await captureScreen(page, 'dashboard-negative-class');
  });

  test('with a negative total', async ({ page }) => {
    await signInWithPortfolio(page, {
      holdings: [{ market_value_local: '10000.00' }],
      cashAccounts: [{ ledger_balance: '-42500.00' }],
    });
    await captureScreen(page, 'dashboard-negative-total');
  });
});
