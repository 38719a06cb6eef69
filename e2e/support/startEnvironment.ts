import { exec, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wrenfield';

const runCommand = promisify(exec);

async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `wrenfield_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

/** REUSE_PREVIEW=1 skips the export, for repeated runs while only the tests change. */
async function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  await runCommand('npm run export:preview', { env: { ...process.env, EXPO_OFFLINE: '1' } });
}

/** Exports the browser preview, and starts the server on a free port with a newly seeded database. */
export default async function startEnvironment() {
  const port = await findFreePort();
  const serverOptions = {
    cwd: 'server',
    env: {
      ...process.env,
      DATABASE_URL: createDatabaseUrl(),
      PORT: port,
      AUTH_RATE_LIMIT_PER_MINUTE: '10000',
    },
  };
  await exportPreview();
  await runCommand('npm run --silent dev:prepare', serverOptions);

  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...serverOptions,
    stdio: ['ignore', process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const serverExit = once(server, 'exit');
  process.once('exit', () => server.kill());
  process.env.E2E_API_URL = `http://localhost:${port}`;
  await expect(() => fetch(`${process.env.E2E_API_URL}/health`)).toPass({ timeout: 90_000 });

  return async () => {
    server.kill();
    await serverExit;
    await runCommand('npm run --silent dev:drop', serverOptions);
  };
}
