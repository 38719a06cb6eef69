import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Waits until `expectedText` is visible, then captures the screen as `name`. */
export async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
