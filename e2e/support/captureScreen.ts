import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than the app's longest animation. */
const ANIMATION_DELAY_MS = 450;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 24, bottom: 0 } };

const cdpSessionByPage = new WeakMap();

async function emulatePhone(page, { width, height, insets }) {
  if (!cdpSessionByPage.has(page)) cdpSessionByPage.set(page, await page.context().newCDPSession(page));
  await cdpSessionByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  // react-native-web misses a colour scheme change that arrives in the same frame as a resize.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Saves the current screen as `screenshots/<name>.<light|dark>.<390|320>.png`, and fails the test on a serious
 * accessibility violation.
 */
export async function captureScreen(page, name) {
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${phone.width}.png` });
    }
  }
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
