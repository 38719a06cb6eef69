import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { openTab, pressButton, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { captureState } from '../support/captureState';
import { createClient } from '../support/clients';
import { getPdfFrame, openDocument, publishDocument } from '../support/documents';
import { failRequests, goOffline, suspendRequests, transformResponses } from '../support/network';
import { test } from '../support/test';

const FILE_PATH = '/documents/*/file';
const LONG_TITLE = 'Contract note: Aldermoor Emerging Markets Smaller Companies';
/** The seed has already marked this document read, so opening it changes nothing. */
const READ_DOCUMENT_TITLE = 'Portfolio valuation';

async function openDocumentsTab(page, client = TEST_LOGINS.established) {
  await signIn(page, client);
  await openTab(page, 'Documents');
}

function pressFirstStatement(page) {
  return page
    .getByRole('button', { name: /statement,/ })
    .first()
    .click();
}

test('list', async ({ page }) => {
  await openDocumentsTab(page);
  await captureState(page, 'documents', 'Any year');

  await page.getByRole('heading', { name: 'Advice' }).hover();
  await page.mouse.wheel(0, 5000);
  await captureState(page, 'documents-scrolled', 'How we use your information');
});

test('filters', async ({ page }) => {
  await openDocumentsTab(page);
  await pressButton(page, 'Category, All categories');
  await captureState(page, 'documents-category-sheet', /^Category$/);

  await pressButton(page, 'Close');
  await pressButton(page, 'Year, Any year');
  await captureState(page, 'documents-year-sheet', 'UK tax year');

  await page
    .getByRole('radio', { name: /\/\d\d/ })
    .nth(1)
    .click();
  await captureState(page, 'documents-filtered', 'Clear filters');
});

test('search', async ({ page }) => {
  await openDocumentsTab(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('sterling');
  await captureState(page, 'documents-search', 'Clear filters');

  await page.getByRole('searchbox').fill('mortgage');
  await captureState(page, 'documents-no-matches', 'No matching documents');
});

test('nothing unread', async ({ page }) => {
  await transformResponses(page, '/documents', ({ items }) => ({
    items: items.filter(({ readAt }) => readAt),
  }));
  await openDocumentsTab(page);
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await captureState(page, 'documents-nothing-unread', 'You’re up to date');
});

test('long names and hundreds unread', async ({ page }) => {
  const longNames = {
    title: LONG_TITLE,
    portfolioName: 'The Hartley Family Discretionary Settlement (Grandchildren)',
  };
  await transformResponses(page, '/documents', ({ items }) => ({
    items: Array(50)
      .fill(items)
      .flat()
      .map((item) => ({ ...item, ...longNames, id: crypto.randomUUID(), readAt: null })),
  }));
  await openDocumentsTab(page);
  await captureState(page, 'documents-long-names', LONG_TITLE);
});

test('loading', async ({ page }) => {
  await suspendRequests(page, '/documents');
  await openDocumentsTab(page);
  await expect(page.getByRole('progressbar', { name: 'Loading documents' })).toBeVisible();
  await captureScreen(page, 'documents-loading');
});

test('empty', async ({ page }) => {
  await openDocumentsTab(page, await createClient());
  await captureState(page, 'documents-empty', 'No documents yet');
});

test('error', async ({ page }) => {
  await failRequests(page, '/documents');
  await openDocumentsTab(page);
  await captureState(page, 'documents-error', 'We couldn’t load your documents');
});

test('offline', async ({ page }) => {
  await openDocumentsTab(page);
  await expect(page.getByText('All categories')).toBeVisible();
  await goOffline(page);
  await captureState(page, 'documents-offline', 'Reconnect to open a document.');
});

test('viewer', async ({ page }) => {
  await openDocumentsTab(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(READ_DOCUMENT_TITLE);
  await openDocument(page, READ_DOCUMENT_TITLE);
  await captureScreen(page, 'document-viewer');

  await getPdfFrame(page).getByText('Asset allocation').dblclick();
  await captureScreen(page, 'document-viewer-zoomed');
});

test('viewer downloading', async ({ page }) => {
  await suspendRequests(page, FILE_PATH);
  await openDocumentsTab(page);
  await pressFirstStatement(page);
  await captureState(page, 'document-viewer-downloading', 'Downloading…');
});

test('viewer after a failed download', async ({ page }) => {
  await failRequests(page, FILE_PATH);
  await openDocumentsTab(page);
  await pressFirstStatement(page);
  await captureState(page, 'document-viewer-error', 'We couldn’t download this document');

  await goOffline(page);
  await captureState(page, 'document-viewer-offline', 'This needs a connection');
});

test('viewer of a withdrawn document', async ({ page }) => {
  await failRequests(page, FILE_PATH, 404, 'not_found');
  await openDocumentsTab(page);
  await pressFirstStatement(page);
  await captureState(page, 'document-viewer-withdrawn', 'This document is no longer available');
});

test('viewer of a damaged PDF', async ({ page }) => {
  const client = await createClient();
  await publishDocument(client, '%PDF-1.7 damaged %%EOF', { category: 'advice', title: LONG_TITLE });
  await openDocumentsTab(page, client);
  await page.getByRole('button', { name: LONG_TITLE }).click();
  await captureState(page, 'document-viewer-damaged', 'We couldn’t display this document');
});
