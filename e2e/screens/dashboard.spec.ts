import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createClient } from '../support/clients';
import { getRelativeDate } from '../support/dates';
import { importPortfolio } from '../support/importPortfolio';
import { failRequests, goOffline, goOnline, suspendRequests, transformResponses } from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'The Featherstonehaugh-Cholmondeley Family Settlement of 1987';
const DAYS_IN_25_YEARS = 9131;

function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

function getLineChart(page) {
  return page.getByRole('slider', { name: /^Value over time/ });
}

function scrollToHeading(page, name) {
  return getHeading(page, name).evaluate((heading) => heading.parentElement.scrollIntoView());
}

async function signInWithPortfolio(page, portfolio, clientOverrides = {}) {
  const client = await createClient(clientOverrides);
  await importPortfolio(client, portfolio);
  await signIn(page, client);
  await expect(page.getByTestId('total-wealth')).toBeVisible();
}

async function selectPeriod(page, name) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByLabel('Loading the period')).toBeHidden();
}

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

test.describe('Performance', () => {
  test('loaded', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await pressButton(page, 'Performance');
    await expect(getLineChart(page)).toBeVisible();
    await captureScreen(page, 'performance');

    await selectPeriod(page, '3Y');
    await captureScreen(page, 'performance-3-years');

    await scrollToHeading(page, 'What changed');
    await captureScreen(page, 'performance-what-changed');
  });

  test('over 25 years', async ({ page }) => {
    await signInWithPortfolio(page, {
      holdings: [{ market_value_local: '5000000.00' }],
      snapshots: Array.from({ length: DAYS_IN_25_YEARS }, (_, index) => ({
        date: getRelativeDate(-1 - index),
        value_base: (
          5e6 * Math.exp(-index / 6000 + Math.sin(index / 290) / 8 + Math.sin(index / 23) / 70)
        ).toFixed(2),
      })),
    });
    await pressButton(page, 'Performance');
    await selectPeriod(page, 'Max');
    await expect(getHeading(page, 'Yearly performance')).toBeVisible();
    await captureScreen(page, 'performance-25-years');
  });

  test('with a single point', async ({ page }) => {
    await signInWithPortfolio(page, { holdings: [{ market_value_local: '148000000.00' }] });
    await pressButton(page, 'Performance');
    await expect(getLineChart(page)).toBeVisible();
    await captureScreen(page, 'performance-single-point');
  });

  test('without values', async ({ page }) => {
    await transformResponses(page, '/snapshots', (history) => ({
      ...history,
      points: [],
      monthlyReturns: [],
      changeBreakdown: null,
    }));
    await signIn(page, TEST_LOGINS.cashOnly);
    await pressButton(page, 'Performance');
    await expect(getHeading(page, 'No values in this period')).toBeVisible();
    await captureScreen(page, 'performance-empty');
  });

  test('loading', async ({ page }) => {
    await suspendRequests(page, '/snapshots');
    await signIn(page, TEST_LOGINS.established);
    await pressButton(page, 'Performance');
    await expect(page.getByLabel('Loading charts')).toBeVisible();
    await captureScreen(page, 'performance-loading');
  });

  test('after another period fails, then offline', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await pressButton(page, 'Performance');
    await expect(getLineChart(page)).toBeVisible();
    await failRequests(page, '/snapshots');
    await selectPeriod(page, '3M');
    await expect(getHeading(page, 'We couldn’t load your charts')).toBeVisible();
    await captureScreen(page, 'performance-error');

    await goOffline(page);
    await expect(getHeading(page, 'This needs a connection')).toBeVisible();
    await captureScreen(page, 'performance-offline');
  });
});

test('Charts segment', async ({ page }) => {
  await signIn(page, TEST_LOGINS.established);
  await page.getByRole('button', { name: /^Global Growth/ }).click();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await getLineChart(page).click({ position: { x: 190, y: 80 } });
  await expect(page.getByTestId('chart-cursor')).toBeVisible();
  await captureScreen(page, 'charts-point-selected');

  await selectPeriod(page, '1M');
  await captureScreen(page, 'charts-1-month');
});
