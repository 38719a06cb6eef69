import { describe, expect, it } from 'vitest';

import { createClient, createStaffMember } from '../factories/accessFactories.js';
import { countRows, databaseUrl, pool } from '../testDatabase.js';
import { getDateFromToday } from './requests/createRecords.js';
import { interruptRequest, readAllTables } from './support/databaseState.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer, startSharedServer } from './support/serverProcess.js';
import { startProxy } from './support/tcpProxy.js';
import { waitUntilNoRows } from './support/waitUntil.js';

const POSITION_COUNT = 2000;
const FIRST_INSTRUMENT_NAME = 'Instrument I0';

/** An import writes snapshots after its portfolios, instruments and positions. */
const LATE_TABLE_NAME = 'valuation_snapshots';

const otherServer = await startSharedServer();

async function createImportRequest() {
  const { clientNumber } = await createClient();
  const businessDate = getDateFromToday(-1);
  const instrumentIds = Array.from({ length: POSITION_COUNT }, (_item, index) => `I${index}`);
  const linesByFile = {
    portfolios: [
      'portfolio_id,client_number,name,base_currency,mandate',
      `P1,${clientNumber},Growth,GBP,advisory`,
    ],
    instruments: [
      'instrument_id,name,asset_class,currency',
      ...instrumentIds.map((id) => `${id},Instrument ${id},equity,GBP`),
    ],
    positions: [
      'portfolio_id,instrument_id,quantity,price,price_date,market_value_local,cost_local',
      ...instrumentIds.map((id) => `P1,${id},100,10,${businessDate},1000,900`),
    ],
    cash_accounts: [
      'account_id,portfolio_id,currency,ledger_balance,iban_or_account',
      'A1,P1,GBP,5000,20004417',
    ],
  };
  return {
    method: 'POST',
    path: '/admin/imports',
    caller: await createStaffMember(),
    fields: { businessDate, extractedAt: new Date().toISOString() },
    files: Object.fromEntries(Object.entries(linesByFile).map(([file, lines]) => [file, lines.join('\n')])),
  };
}

/** Resolves when PostgreSQL has ended the import's transaction, which holds an advisory lock. */
async function killServerDuringImport(request) {
  const server = await startServer();
  await interruptRequest(LATE_TABLE_NAME, () => sendRequest(server, request), server.killProcess);
  await waitUntilNoRows(`
    SELECT
    FROM pg_locks
    JOIN pg_database ON pg_database.oid = pg_locks.database
    WHERE datname = current_database() AND locktype = 'advisory'`);
}

describe('a kill in the middle of an import', () => {
  it('leaves every table as it was', async () => {
    const request = await createImportRequest();
    const tablesBefore = await readAllTables(pool);

    await killServerDuringImport(request);

    expect(await readAllTables(pool)).toEqual(tablesBefore);
  });

  it('lets another instance import the same files', async () => {
    const request = await createImportRequest();
    await killServerDuringImport(request);

    await sendRequest(otherServer, request);

    expect(await countRows('positions')).toBe(POSITION_COUNT);
  });
});

it.each([
  { step: 'the start of COPY', injectFault: (proxy) => proxy.dropReplyTo('COPY staged_instruments') },
  { step: 'the rows of COPY', injectFault: (proxy) => proxy.cutConnectionAt(FIRST_INSTRUMENT_NAME) },
  { step: 'the end of COPY', injectFault: (proxy) => proxy.dropReplyTo(FIRST_INSTRUMENT_NAME) },
])(
  'answers 503 to an import that loses its connection at $step, and accepts the retry',
  async ({ injectFault }) => {
    const proxy = await startProxy(databaseUrl);
    const server = await startServer({ DATABASE_URL: proxy.url });
    const request = await createImportRequest();
    injectFault(proxy);

    const responses = [await sendRequest(server, request), await sendRequest(server, request)];

    expect(responses.map(({ status }) => status)).toEqual([503, 200]);
  },
);

it('accepts the retry of an import whose caller disconnected', async () => {
  const request = await createImportRequest();
  const controller = new AbortController();
  const startImport = () => sendRequest(otherServer, { ...request, signal: controller.signal });
  await interruptRequest(LATE_TABLE_NAME, startImport, () => controller.abort());

  const response = await sendRequest(otherServer, request);

  expect(response.status).toBe(200);
});
