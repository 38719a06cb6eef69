import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { openTab, pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { captureState } from '../support/captureState';
import { openPortfolio, signInWithPortfolio } from '../support/dashboard';
import { getRelativeDate } from '../support/dates';
import { failRequests, goOffline, suspendRequests } from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'Global Growth and Income Settlement for the Hartley Children';

async function pressFirstControl(page, name, role = 'button') {
  await page.getByRole(role, { name }).first().click();
}

async function openSeededPortfolio(page) {
  await signIn(page, TEST_LOGINS.established);
  await openPortfolio(page);
}

test('holdings and maturities', async ({ page }) => {
  await openSeededPortfolio(page);
  await captureState(page, 'portfolio-holdings', 'Unrealised P/L');
  await pressFirstControl(page, /unrealised/);
  await captureState(page, 'portfolio-holding', 'Market value');
  await page.getByTestId('transaction-list').getByRole('button').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'portfolio-holding-scrolled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Search holdings');
  await page.getByRole('searchbox').fill('no such holding');
  await captureState(page, 'portfolio-holdings-no-matches', 'No matching holdings');
  await openTab(page, 'Maturities');
  await captureState(page, 'portfolio-maturities', 'Maturing by year');
  await pressButton(page, 'Back');
  await pressButton(page, 'Maturities');
  await captureState(page, 'portfolio-maturities-all', 'Maturing by year');
});

test('sorting, a bond and a closed holding', async ({ page }) => {
  await openSeededPortfolio(page);
  await pressFirstControl(page, 'By asset class', 'checkbox');
  await pressFirstControl(page, /^Sort by/);
  await captureState(page, 'portfolio-holdings-sort-sheet', 'Largest loss');
  await pressFirstControl(page, 'Largest loss', 'radio');
  await captureState(page, 'portfolio-holdings-ungrouped', 'Unrealised P/L');
  await pressFirstControl(page, /Treasury/);
  await captureState(page, 'portfolio-holding-bond', 'Nominal');
  await pressButton(page, 'Back');
  await failRequests(page, '/portfolios/*/positions/*', 404, 'not_found');
  await pressFirstControl(page, /^Fixed deposit/);
  await captureState(page, 'portfolio-holding-closed', 'no longer available');
});

test('transactions', async ({ page }) => {
  await openSeededPortfolio(page);
  await openTab(page, 'Transactions');
  await captureState(page, 'portfolio-transactions', 'Dividend');
  await pressFirstControl(page, /Dividend/);
  await captureState(page, 'portfolio-transaction', 'Value date');
  await pressButton(page, 'Close');
  await pressFirstControl(page, /^Date range/);
  await captureState(page, 'portfolio-transactions-dates', 'Last tax year');
  await pressFirstControl(page, 'Custom range', 'radio');
  await pressFirstControl(page, /^To,/);
  await page.getByLabel('Calendar').fill(getRelativeDate(-90));
  await pressButton(page, 'Done');
  await captureState(page, 'portfolio-transactions-reversed-range', 'on or after the From date');
  await pressFirstControl(page, /^From,/);
  await page.getByLabel('Calendar').fill(getRelativeDate(-500));
  await pressButton(page, 'Done');
  await pressButton(page, 'Show transactions');
  await pressButton(page, 'Search transactions');
  await page.getByRole('searchbox').fill('no such transaction');
  await captureState(page, 'portfolio-transactions-no-matches', 'No matching transactions');
});

test('loading, error and offline', async ({ page }) => {
  await suspendRequests(page, '/portfolios/*/positions/*');
  await suspendRequests(page, '/portfolios/*/transactions');
  await failRequests(page, '/portfolios/*/maturities');
  await openSeededPortfolio(page);
  await pressFirstControl(page, /unrealised/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'portfolio-holding-loading');
  await pressButton(page, 'Back');
  await openTab(page, 'Transactions');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'portfolio-transactions-loading');
  await openTab(page, 'Maturities');
  await captureState(page, 'portfolio-error', 'Retry');
  await goOffline(page);
  await captureState(page, 'portfolio-offline', 'needs a connection');
});

test('hidden amounts and a failed export', async ({ page }) => {
  await failRequests(page, '/portfolios/*/transactions/export');
  await signIn(page, TEST_LOGINS.established);
  await pressButton(page, 'Hide amounts');
  await openPortfolio(page);
  await captureState(page, 'portfolio-holdings-hidden', 'Unrealised P/L');
  await openTab(page, 'Transactions');
  await pressButton(page, 'Export as CSV');
  await captureState(page, 'portfolio-export-failed', 'Something went wrong');
});

test('cash only', async ({ page }) => {
  await signInWithPortfolio(page, {
    cashAccounts: [{ ledger_balance: '86420.15' }, { currency: 'USD', ledger_balance: '12700' }],
  });
  await openPortfolio(page);
  await captureState(page, 'portfolio-holdings-cash-only', 'GBP cash account');
  await openTab(page, 'Maturities');
  await captureState(page, 'portfolio-maturities-empty', 'No upcoming maturities');
  await openTab(page, 'Transactions');
  await captureState(page, 'portfolio-transactions-empty', 'No transactions yet');
});

test('long names, large amounts and a negative total', async ({ page }) => {
  const bond = {
    name: 'European Bank for Reconstruction and Development 4.125% 2027',
    asset_class: 'fixed_income',
    price_unit: 'percent',
    quantity: '148000000',
    price: '100',
    price_date: getRelativeDate(-14),
    market_value_local: '148000000',
    cost_local: '160500000',
    maturity_date: getRelativeDate(21),
  };
  await signInWithPortfolio(page, {
    name: LONG_NAME,
    holdings: [bond],
    cashAccounts: [{ ledger_balance: '-296000000' }],
    transactions: [{ type: 'withdrawal', amount: '-148000000', currency: 'CHF', description: LONG_NAME }],
  });
  await openPortfolio(page);
  await captureState(page, 'portfolio-extreme-holdings', 'Unrealised P/L');
  await openTab(page, 'Transactions');
  await captureState(page, 'portfolio-extreme-transactions', 'Withdrawal');
  await openTab(page, 'Maturities');
  await captureState(page, 'portfolio-extreme-maturities', 'Maturing by year');
  await pressFirstControl(page, /^European Bank/);
  await captureState(page, 'portfolio-extreme-holding', 'Market value');
});
