import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

export const PREVIEW_ORIGIN = 'http://preview.localhost';
const PREVIEW_DIRECTORY = 'dist/preview';

/** Chromium logs each refused or failed request, and tests cause those on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Answers from disk, so that the app opens without a connection, as an installed app does. */
function servePreviewFile(route) {
  const { pathname } = new URL(route.request().url());
  const path = join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
  return route.fulfill(existsSync(path) ? { path } : { status: 404 });
}

/** A Playwright test that can open the preview, and fails on an uncaught error or a console warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) consoleProblems.push(message.text());
    });
    await page.context().route(`${PREVIEW_ORIGIN}/**`, servePreviewFile);

    await runTest(page);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(consoleProblems).toEqual([]);
  },
});
