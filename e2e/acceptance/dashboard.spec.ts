import { expect } from '@playwright/test';
import { format, parseISO, subMonths } from 'date-fns';

import { openTab } from '../support/app';
import { getLineChart, openPortfolio, signInWithPortfolio } from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { test } from '../support/test';

const SNAPSHOT_COUNT = 400;
const PERIOD_COUNT = 7;
const DATE_PATTERN = 'd MMM yyyy';

/** Opens the charts of a portfolio that gained £100 on each of the 400 days up to yesterday. */
async function openPortfolioCharts(page) {
  await signInWithPortfolio(page, {
    holdings: [{ market_value_local: '140000.00' }],
    snapshots: Array.from({ length: SNAPSHOT_COUNT }, (_, index) => ({
      date: getRelativeDate(-1 - index),
      value_base: 140_000 - 100 * index,
    })),
  });
  await openPortfolio(page);
  await openTab(page, 'Charts');
  return getLineChart(page);
}

test('check 4: the donut reads 60.0, 30.0 and 10.0% of a total of £100,000.00', async ({ page }) => {
  await signInWithPortfolio(page, {
    holdings: [
      { asset_class: 'equity', market_value_local: '60000.00' },
      { asset_class: 'fixed_income', name: 'UK Treasury 4.25% 2032', market_value_local: '30000.00' },
    ],
    cashAccounts: [{ ledger_balance: '10000.00' }],
  });

  const legend = page.getByRole('radiogroup', { name: 'Asset allocation legend' });
  await expect(legend.getByRole('radio')).toHaveText(['Equity60.0%', 'Fixed income30.0%', 'Cash10.0%']);
  await expect(page.getByTestId('total-wealth')).toHaveText('£100,000.00');
});

test('check 6: 3M limits the line to the last 3 months', async ({ page }) => {
  const chart = await openPortfolioCharts(page);

  await page.getByRole('radio', { name: '3M' }).click();

  const startDate = format(subMonths(parseISO(getRelativeDate(0)), 3), DATE_PATTERN);
  const endDate = format(parseISO(getRelativeDate(-1)), DATE_PATTERN);
  await expect(chart).toHaveAccessibleName(
    new RegExp(`From \\S+ on ${startDate} to £140,000.00 on ${endDate}`),
  );
  // The point at the left edge shows that the drawn line starts where its summary says.
  await chart.click({ position: { x: 1, y: 80 } });
  await expect(page.getByText(startDate, { exact: true })).toBeVisible();
});

test('a drag on the line reads out the point where it ends', async ({ page }) => {
  const chart = await openPortfolioCharts(page);
  await page.getByRole('radio', { name: 'Max' }).click();
  await expect(page.getByText('Max return')).toBeVisible();

  await chart.dragTo(chart, {
    sourcePosition: { x: 200, y: 80 },
    targetPosition: { x: 1, y: 80 },
    steps: 10,
  });

  await expect(chart).toHaveAttribute('aria-valuetext', /^£100,100.00 on /);
});

test('each period is a full touch target in a window of 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const chart = await openPortfolioCharts(page);
  await chart.waitFor();

  const { width } = await page.getByRole('radiogroup', { name: 'Period' }).boundingBox();

  expect(width / PERIOD_COUNT).toBeGreaterThanOrEqual(44);
});
