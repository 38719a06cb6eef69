import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, inject, it, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdministration.js';
import { databaseUrl } from '../testDatabase.js';
import { spawnServer } from './support/serverProcess.js';
import { startProxy } from './support/tcpProxy.js';

async function runUntilExit(settings) {
  const server = spawnServer(settings);
  const exitCode = await server.waitForExitCode();
  return { exitCode, lines: server.output.trimEnd().split('\n') };
}

function createOneLineFailure(text) {
  return { exitCode: 1, lines: [expect.stringContaining(text)] };
}

it('refuses missing settings in one line', async () => {
  const result = await runUntilExit({ DATABASE_URL: undefined, SMTP_URL: undefined });

  expect(result).toEqual(createOneLineFailure('DATABASE_URL is not set; SMTP_URL is not set'));
});

it('refuses an unreachable database in one line', async () => {
  const proxy = await startProxy(databaseUrl);
  proxy.refuseConnections();

  const result = await runUntilExit({ DATABASE_URL: proxy.url });

  expect(result).toEqual(createOneLineFailure(`Cannot connect to PostgreSQL at 127.0.0.1:${proxy.port}`));
});

it('refuses pending migrations in one line', async () => {
  const databaseName = `${inject('templateDatabaseName')}_empty`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const result = await runUntilExit({ DATABASE_URL: getDatabaseUrl(databaseName) });

  expect(result).toEqual(createOneLineFailure('Run "npm run migrate"'));
});

it('refuses a port that is in use in one line', async () => {
  const listener = createServer();
  await once(listener.listen(0), 'listening');
  onTestFinished(() => void listener.close());
  const { port } = listener.address();

  const result = await runUntilExit({ PORT: String(port) });

  expect(result).toEqual(createOneLineFailure(`Cannot listen on PORT=${port} (EADDRINUSE)`));
});

it('reports a connection lost during the migration check in one line', async () => {
  const proxy = await startProxy(databaseUrl);
  proxy.cutConnectionAt('schema_migrations');

  const result = await runUntilExit({ DATABASE_URL: proxy.url });

  expect(result).toEqual(createOneLineFailure('Lost the connection to PostgreSQL'));
});

it('exits when the job worker cannot register its tasks', async () => {
  const proxy = await startProxy(databaseUrl);
  proxy.cutConnectionAt('_private_tasks');

  const result = await runUntilExit({ DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' });

  expect(result).toEqual(createOneLineFailure('Cannot start the job worker'));
});
