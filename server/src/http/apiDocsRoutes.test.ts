import { expect, it } from 'vitest';

import { api } from '../../test/testApp.js';

it('serves the documentation page', async () => {
  const response = await api.get('/docs/');

  expect(response.text).toContain('swagger-ui-bundle.js');
});

it('points the documentation page at the contract', async () => {
  const response = await api.get('/docs/swagger-initializer.js');

  expect(response.text).toContain("url: 'openapi.yaml'");
});

it('serves the contract', async () => {
  const response = await api.get('/docs/openapi.yaml');

  expect(response.text).toContain('title: Wrenfield API');
});
