import { expect } from '@playwright/test';

import { sendRequest } from './api';

export function listMail(client) {
  return sendRequest('GET', `/dev/mailbox/${client.registeredEmail}`);
}

/** Waits for the client's e-mail at `mailIndex`, where 0 is the invitation, and returns its credential. */
export async function readTemporaryCredential(client, mailIndex) {
  await expect.poll(async () => (await listMail(client)).length).toBeGreaterThan(mailIndex);
  const messages = await listMail(client);
  return /Temporary (?:password|PIN): (\S+)/.exec(messages[mailIndex].text)[1];
}
