import { expect } from '@playwright/test';

import { PREVIEW_ORIGIN, test } from '../support/test';

test('a desktop window shows the app at a phone’s width', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto(`${PREVIEW_ORIGIN}/?apiUrl=${process.env.E2E_API_URL}`);

  await expect(page.frameLocator('iframe').getByTestId('app-root')).toHaveCSS('width', '390px');
});
