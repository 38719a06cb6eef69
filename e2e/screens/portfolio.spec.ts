import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { openTab, pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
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

async function captureWithText(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `portfolio-${name}`);
}

test('holdings and maturities', async ({ page }) => {
  await openSeededPortfolio(page);
  await captureWithText(page, 'holdings', 'Unrealised P/L');
  await pressFirstControl(page, /unrealised/);
  await captureWithText(page, 'holding', 'Market value');
  await page.getByTestId('transaction-list').getByRole('button').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'portfolio-holding-scrolled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Search holdings');
  await page.getByRole('searchbox').fill('no such holding');
  await captureWithText(page, 'holdings-no-matches', 'No matching holdings');
  await openTab(page, 'Maturities');
  await captureWithText(page, 'maturities', 'Maturing by year');
  await pressButton(page, 'Back');
  await pressButton(page, 'Maturities');
  await captureWithText(page, 'maturities-all', 'Maturing by year');
});

test('sorting, a bond and a closed holding', async ({ page }) => {
  await openSeededPortfolio(page);
  await pressFirstControl(page, 'By asset class', 'checkbox');
  await pressFirstControl(page, /^Sort by/);
  await captureWithText(page, 'holdings-sort-sheet', 'Largest loss');
  await pressFirstControl(page, 'Largest loss', 'radio');
  await captureWithText(page, 'holdings-ungrouped', 'Unrealised P/L');
  await pressFirstControl(page, /Treasury/);
  await captureWithText(page, 'holding-bond', 'Nominal');
  await pressButton(page, 'Back');
  await failRequests(page, '/portfolios/*/positions/*', 404, 'not_found');
  await pressFirstControl(page, /^Fixed deposit/);
  await captureWithText(page, 'holding-closed', 'no longer available');
});

test('transactions', async ({ page }) => {
  await openSeededPortfolio(page);
  await openTab(page, 'Transactions');
  await captureWithText(page, 'transactions', 'Dividend');
  await pressFirstControl(page, /Dividend/);
  await captureWithText(page, 'transaction', 'Value date');
  await pressButton(page, 'Close');
  await pressFirstControl(page, /^Date range/);
  await captureWithText(page, 'transactions-dates', 'Last tax year');
  await pressFirstControl(page, 'Custom range', 'radio');
  await pressFirstControl(page, /^To,/);
  await page.getByLabel('Calendar').fill(getRelativeDate(-90));
  await pressButton(page, 'Done');
  await captureWithText(page, 'transactions-reversed-range', 'on or after the From date');
  await pressFirstControl(page, /^From,/);
  await page.getByLabel('Calendar').fill(getRelativeDate(-500));
  await pressButton(page, 'Done');
  await pressButton(page, 'Show transactions');
  await pressButton(page, 'Search transactions');
  await page.getByRole('searchbox').fill('no such transaction');
  await captureWithText(page, 'transactions-no-matches', 'No matching transactions');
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
  await captureWithText(page, 'error', 'Retry');
  await goOffline(page);
  await captureWithText(page, 'offline', 'needs a connection');
});

test('hidden amounts and a failed export', async ({ page }) => {
  await failRequests(page, '/portfolios/*/transactions/export');
  await signIn(page, TEST_LOGINS.established);
  await pressButton(page, 'Hide amounts');
  await openPortfolio(page);
  await captureWithText(page, 'holdings-hidden', 'Unrealised P/L');
  await openTab(page, 'Transactions');
  await pressButton(page, 'Export as CSV');
  await captureWithText(page, 'export-failed', 'Something went wrong');
});

test('cash only', async ({ page }) => {
  await signInWithPortfolio(page, {
    cashAccounts: [{ ledger_balance: '86420.15' }, { currency: 'USD', ledger_balance: '12700' }],
  });
  await openPortfolio(page);
  await captureWithText(page, 'holdings-cash-only', 'GBP cash account');
  await openTab(page, 'Maturities');
  await captureWithText(page, 'maturities-empty', 'No upcoming maturities');
  await openTab(page, 'Transactions');
  await captureWithText(page, 'transactions-empty', 'No transactions yet');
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
  await captureWithText(page, 'extreme-holdings', 'Unrealised P/L');
  await openTab(page, 'Transactions');
  await captureWithText(page, 'extreme-transactions', 'Withdrawal');
  await openTab(page, 'Maturities');
  await captureWithText(page, 'extreme-maturities', 'Maturing by year');
  await pressFirstControl(page, /^European Bank/);
  await captureWithText(page, 'extreme-holding', 'Market value');
});
