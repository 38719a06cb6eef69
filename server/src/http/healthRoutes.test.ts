import { expect, it } from 'vitest';

import { api } from '../../test/testApp.js';

it('returns 204 when the database answers', async () => {
  const response = await api.get('/health');

  expect(response.status).toBe(204);
});

it('answers a HEAD request without a token', async () => {
  const response = await api.head('/health');

  expect(response.status).toBe(204);
});
