import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { TEST_LOGINS } from '../../server/dev/seed/testLogins';
import { sendRequest, sendStaffRequest } from '../support/api';
import { openApp, openTab, pressButton, signIn } from '../support/app';
import { createClient } from '../support/clients';
import { downloadSeededStatement, getPdfFrame, openDocument, publishDocument } from '../support/documents';
import { goOffline, restoreRequests, transformResponses } from '../support/network';
import { test } from '../support/test';

const MAX_STORAGE_ENTRY_LENGTH = 2_000_000;

const PORTRAIT_THEN_LANDSCAPE_PDF = `%PDF-1.7
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 2 /Kids [3 0 R 4 0 R] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
4 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 842 595] >> endobj
trailer << /Root 1 0 R >>
%%EOF`;

let statementPdf;

test.beforeAll(async () => {
  statementPdf = await downloadSeededStatement();
});

/** Opens the Documents tab of a new client, who has one unread statement. */
async function openDocumentsTab(page, { content = statementPdf, ...fields } = {}) {
  const client = await createClient();
  const document = await publishDocument(client, content, fields);
  await signIn(page, client);
  await openTab(page, 'Documents');
  return { client, document };
}

async function getReadTime({ token }) {
  const { items } = await sendRequest('GET', '/documents', { token });
  return items[0].readAt;
}

async function getPageWidth(page) {
  const { width } = await getPdfFrame(page).locator('.page').first().boundingBox();
  return width;
}

test('check 7: tapping an unread statement opens its PDF and marks it read', async ({ page }) => {
  const { client } = await openDocumentsTab(page);
  await expect(page.getByRole('tab', { name: 'Documents, 1 unread' })).toBeVisible();

  await openDocument(page, 'Monthly statement, unread');

  await expect(getPdfFrame(page).getByText('Closing value')).toBeInViewport();
  await expect.poll(() => getReadTime(client)).not.toBeNull();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Monthly statement' })).not.toHaveAccessibleName(/unread/);
  await expect(page.getByRole('tab', { name: 'Documents' })).not.toHaveAccessibleName(/unread/);
});

test('Statements on the Dashboard replaces the filters of the list', async ({ page }) => {
  await signIn(page, TEST_LOGINS.established);
  await openTab(page, 'Documents');
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await openTab(page, 'Dashboard');

  await pressButton(page, 'Statements');

  await expect(page.getByRole('button', { name: 'Category, Statements' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Unread' })).not.toBeChecked();
});

test('scrolling reaches the last page', async ({ page }) => {
  await openDocumentsTab(page);
  await openDocument(page, 'Monthly statement');

  await page.mouse.wheel(0, 5000);

  await expect(getPdfFrame(page).getByText(/^Page (\d+) of \1$/)).toBeInViewport();
});

test('a landscape page after a portrait cover fits the screen', async ({ page }) => {
  await openDocumentsTab(page, { content: PORTRAIT_THEN_LANDSCAPE_PDF });

  await openDocument(page, 'Monthly statement');

  await expect(getPdfFrame(page).locator('canvas').nth(1)).toBeInViewport({ ratio: 0.99 });
});

test('scrolling a PDF restarts the idle timeout', async ({ page }) => {
  await page.clock.install();
  await openDocumentsTab(page);
  await openDocument(page, 'Monthly statement');
  await page.clock.fastForward('04:00');

  await page.mouse.wheel(0, 5000);
  await expect(getPdfFrame(page).getByText('Closing value')).not.toBeInViewport();
  await page.clock.fastForward('04:00');

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch to twice the distance doubles the size of the page', async ({ page }) => {
    await openDocumentsTab(page);
    await openDocument(page, 'Monthly statement');
    const fittedWidth = await getPageWidth(page);
    const cdpSession = await page.context().newCDPSession(page);
    const sendTouches = (type, ...xPositions) =>
      cdpSession.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xPositions.map((x, id) => ({ id, x, y: 300 })),
      });

    await sendTouches('touchStart', 150, 250);
    await sendTouches('touchMove', 100, 300);
    await sendTouches('touchEnd');

    await expect.poll(async () => (await getPageWidth(page)) / fittedWidth).toBeCloseTo(2, 1);
  });
});

test('Share hands over the uploaded bytes under a readable name', async ({ page }) => {
  await openDocumentsTab(page, { title: 'Statement "A"\n2025/26' });
  await openDocument(page, 'Statement "A" 2025/26');
  const downloadEvent = page.waitForEvent('download');

  await pressButton(page, 'Share');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Statement A 2025-26.pdf');
  expect(await readFile(await download.path())).toEqual(statementPdf);
});

test('a damaged PDF stays unread', async ({ page }) => {
  const { client } = await openDocumentsTab(page, { content: '%PDF-1.7 damaged %%EOF' });

  await page.getByRole('button', { name: 'Monthly statement' }).click();

  await expect(page.getByText('We couldn’t display this document')).toBeVisible();
  expect(await getReadTime(client)).toBeNull();
});

test('a document that is withdrawn while listed does not open', async ({ page }) => {
  const { document } = await openDocumentsTab(page);
  const row = page.getByRole('button', { name: 'Monthly statement' });
  await expect(row).toBeVisible();
  await sendStaffRequest('POST', `/admin/documents/${document.id}/withdraw`);

  await row.click();

  await expect(page.getByText('This document is no longer available')).toBeVisible();
});

test('2,000 documents with the longest titles fit the offline cache', async ({ page }) => {
  await transformResponses(page, '/documents', ({ items: [document] }) => ({
    items: Array.from({ length: 2000 }, (_, index) => ({
      ...document,
      id: crypto.randomUUID(),
      title: `Statement ${index + 1}`.padEnd(150, ' and more'),
      portfolioName: 'The Hartley Family Discretionary Settlement (Grandchildren)',
    })),
  }));
  const getLongestEntryLength = () =>
    page.evaluate(() => Math.max(...Object.values(localStorage).map(({ length }) => length)));
  await openDocumentsTab(page);
  await expect.poll(getLongestEntryLength).toBeGreaterThan(2000 * 150);
  await restoreRequests(page);
  await goOffline(page);

  await openApp(page);
  await openTab(page, 'Documents');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('statement 2000');

  await expect(page.getByText(/^Statement 2000/)).toBeVisible();
  expect(await getLongestEntryLength()).toBeLessThan(MAX_STORAGE_ENTRY_LENGTH);
});
