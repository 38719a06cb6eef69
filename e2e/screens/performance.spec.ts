import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { openTab, pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  getHeading,
  getLineChart,
  openPortfolio,
  scrollToHeading,
  signInWithPortfolio,
} from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { failRequests, goOffline, suspendRequests, transformResponses } from '../support/network';
import { test } from '../support/test';

const DAYS_IN_25_YEARS = 9131;

async function selectPeriod(page, name) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByLabel('Loading the period')).toBeHidden();
}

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

  test('with amounts hidden', async ({ page }) => {
    await signIn(page, TEST_LOGINS.established);
    await pressButton(page, 'Hide amounts');
    await pressButton(page, 'Performance');
    await expect(getLineChart(page)).toBeVisible();
    await captureScreen(page, 'performance-amounts-hidden');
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
  await openPortfolio(page);
  await openTab(page, 'Charts');
  await getLineChart(page).click({ position: { x: 190, y: 80 } });
  await expect(page.getByTestId('chart-cursor')).toBeVisible();
  await captureScreen(page, 'charts-point-selected');

  await selectPeriod(page, '1M');
  await captureScreen(page, 'charts-1-month');
});
