import { expect } from '@playwright/test';

import { TEST_LOGINS, TEST_PASSWORD, TEST_PIN } from '../../server/dev/seed/testLogins';
import { createFormData, getApiUrl, sendRequest, sendStaffRequest } from './api';
import { getRelativeDate } from './dates';

/** Returns the PDF of the latest seeded statement, which has at least two pages. */
export async function downloadSeededStatement() {
  const credentials = { externalId: TEST_LOGINS.established.externalId, password: TEST_PASSWORD };
  const { token } = await sendRequest('POST', '/auth/sign-in', { body: credentials });
  await sendRequest('POST', '/auth/pin', { token, body: { pin: TEST_PIN } });
  const { items } = await sendRequest('GET', '/documents', { token });
  const { id } = items.find(({ category }) => category === 'statement');
  const response = await fetch(`${getApiUrl()}/documents/${id}/file`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

export function publishDocument({ clientNumber }, content, fields = {}) {
  const formData = createFormData({
    clientNumber,
    category: 'statement',
    title: 'Monthly statement',
    issueDate: getRelativeDate(-1),
    file: new File([content], 'statement.pdf'),
    ...fields,
  });
  return sendStaffRequest('POST', '/admin/documents', formData);
}

export function getPdfFrame(page) {
  return page.getByTitle('Document pages').contentFrame();
}

/** Taps the first row that matches `name`, and waits until its first page has been drawn. */
export async function openDocument(page, name) {
  await page.getByRole('button', { name }).first().click();
  await expect(getPdfFrame(page).locator('canvas').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}
