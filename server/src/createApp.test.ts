import { expect, it } from 'vitest';

import { api, logLines } from '../test/testApp.js';

it('returns not_found for a path outside the contract', async () => {
  const response = await api.get('/unknown');

  expect(response.body.code).toBe('not_found');
});

it('forbids caching of responses', async () => {
  const response = await api.get('/unknown');

  expect(response.headers['cache-control']).toBe('no-store');
});

it('logs the requestId of an error response', async () => {
  const response = await api.get('/unknown');

  await expect.poll(() => logLines.join()).toContain(response.body.requestId);
});
