import { once } from 'node:events';
import { createServer } from 'node:http';

import { Command } from 'commander';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createStaffMember } from '../../test/factories/accessFactories.js';
import { apiUrl } from '../../test/testApp.js';
import { addAdminApiOptions, requestAdminApi } from './adminApi.js';

async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

it('reads the address and the token from the environment', () => {
  vi.stubEnv('WRENFIELD_API_URL', `${apiUrl}/`);
  vi.stubEnv('WRENFIELD_STAFF_TOKEN', 'abc');

  const command = addAdminApiOptions(new Command()).parse([], { from: 'user' });

  expect(command.opts()).toEqual({ url: apiUrl, token: 'abc' });
});

it('returns the body of a successful response', async () => {
  const { token } = await createStaffMember();

  const response = await requestAdminApi({ url: apiUrl, token }, '/admin/clients');

  expect(response).toEqual({ status: 200, body: { items: [], nextCursor: null } });
});

it("throws the server's reason for a refusal", async () => {
  const response = requestAdminApi({ url: apiUrl, token: 'abc' }, '/admin/clients');

  await expect(response).rejects.toThrow('staff token is unknown, expired or revoked (401 unauthenticated');
});

it("gives the status of a proxy's error page", async () => {
  const url = await startHttpServer((_request, response) => response.writeHead(502).end('Bad Gateway'));

  await expect(requestAdminApi({ url, token: 'abc' }, '/admin/clients')).rejects.toThrow('status 502');
});

it('names the address of a server that drops the connection', async () => {
  const url = await startHttpServer((request) => request.destroy());

  const response = requestAdminApi({ url, token: 'abc' }, '/admin/clients');

  await expect(response).rejects.toThrow(`No response from ${url}`);
});
