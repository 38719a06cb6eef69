import { expect } from '@playwright/test';

import { signIn } from './app';
import { createClient } from './clients';
import { importPortfolio } from './importPortfolio';

export function getHeading(page, name) {
  return page.getByRole('heading', { name });
}

export function getLineChart(page) {
  return page.getByRole('slider', { name: /^Value over time/ });
}

export function scrollToHeading(page, name) {
  return getHeading(page, name).evaluate((heading) => heading.parentElement.scrollIntoView());
}

/** Signs in as a new client whose only portfolio is `portfolio`, in the form that importPortfolio takes. */
export async function signInWithPortfolio(page, portfolio, clientOverrides = {}) {
  const client = await createClient(clientOverrides);
  await importPortfolio(client, portfolio);
  await signIn(page, client);
  await expect(page.getByTestId('total-wealth')).toBeVisible();
}

/** Opens Global Growth, which is both the seed's first portfolio and importPortfolio's default. */
export function openPortfolio(page) {
  return page.getByRole('button', { name: /^Global Growth/ }).click();
}
