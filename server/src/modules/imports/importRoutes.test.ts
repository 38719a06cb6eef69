import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import { describe, expect, it } from 'vitest';

import { createClient, createStaffMember } from '../../../test/factories/accessFactories.js';
import {
  createImportedClient,
  importFiles,
  postImport,
  RATES,
  readColumn,
  TUESDAY,
} from '../../../test/factories/importFactories.js';
import { apiUrl, requestAs } from '../../../test/testApp.js';
import { countRows } from '../../../test/testDatabase.js';

const EVERY_FILE = {
  portfolios: [{}],
  instruments: [{ currency: 'USD' }],
  positions: [{}],
  cash_accounts: [{}],
  transactions: [{ trade_date: '2026-12-31' }],
  snapshots: [{ date: '2026-12-31', net_flows_base: '1000' }],
  fx_rates: RATES,
  ecb_rates: 'Date,USD,JPY,\n2026-12-31,1.0585,172.11,\n',
};

async function getHistory(query = {}) {
  const response = await requestAs(await createStaffMember())
    .get('/admin/imports')
    .query(query);
  return response.body;
}

describe('POST /admin/imports', () => {
  it('loads every file into an empty database at once', async () => {
    await createClient({ clientNumber: '004217' });

    const { files } = await importFiles(EVERY_FILE);

    expect(files.map(({ addedCount }) => addedCount)).toEqual([1, 1, 1, 1, 1, 1, 2, 2]);
  });

  it('changes nothing when an import is repeated', async () => {
    await createImportedClient(EVERY_FILE);

    const { files } = await importFiles(EVERY_FILE);

    expect(files).toMatchObject(Array(8).fill({ addedCount: 0, changedCount: 0, removedCount: 0 }));
  });

  it('names the file, line, column and value of a bad cell', async () => {
    await createImportedClient();

    const response = await postImport({ positions: [{ price: 'ten' }] });

    expect(response).toMatchObject({
      status: 422,
      body: {
        code: 'import_rejected',
        rowErrors: [{ file: 'positions', line: 2, column: 'price', value: 'ten' }],
      },
    });
  });

  it('writes no file when another is refused', async () => {
    await createClient({ clientNumber: '004217' });

    await postImport({ portfolios: [{}], cash_accounts: [{ currency: 'CHF' }] });

    expect(await countRows('portfolios')).toBe(0);
  });

  it('lists the first 100 errors by line, and their total', async () => {
    await createImportedClient();
    const transactions = Array.from({ length: 125 }, (_value, index) => [
      { transaction_id: `A${index}`, amount: 'ten' },
      { transaction_id: `B${index}`, portfolio_id: 'P9' },
    ]).flat();

    const { body } = await postImport({ transactions });

    expect(body).toMatchObject({
      rowErrorCount: 250,
      rowErrors: Array.from({ length: 100 }, (_value, index) => ({ line: index + 2 })),
    });
  });

  it('refuses a request without a file', async () => {
    const { body } = await postImport({});

    expect(body.message).toBe('at least one file is required');
  });

  it('refuses a file under an unknown name', async () => {
    const { body } = await postImport({ position: 'portfolio_id\n' });

    expect(body.fieldErrors).toMatchObject([{ field: 'position' }]);
  });

  it('returns 413 before it reads an upload over the limit', async () => {
    const { token } = await createStaffMember();
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': 251_000_000,
    };
    const request = createHttpRequest(`${apiUrl}/admin/imports`, { method: 'POST', headers });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('refuses a value that overflows when it is converted', async () => {
    await createImportedClient({ fx_rates: [{}, { currency: 'USD', per_eur: '0.00001' }] });

    const { body } = await postImport({
      cash_accounts: [{ currency: 'USD', ledger_balance: '999999999999999' }],
    });

    expect(body.code).toBe('import_rejected');
  });

  it('gives the planner statistics after a large load', async () => {
    const instruments = Array.from({ length: 600 }, (_value, index) => ({ instrument_id: `I${index}` }));

    await importFiles({ instruments });

    expect(await readColumn(`pg_class WHERE relname = 'instruments'`, 'reltuples')).toEqual([600]);
  });
});

describe('dryRun', () => {
  it('writes nothing', async () => {
    await createImportedClient();

    await importFiles({ positions: [{}] }, { dryRun: true });

    expect(await countRows('positions')).toBe(0);
  });

  it('reports the rows that would be added, changed and removed', async () => {
    const [first, second, third, fourth] = ['I1', 'I2', 'I3', 'I4'].map((id) => ({ instrument_id: id }));
    await createImportedClient({
      instruments: [first, second, third, fourth],
      positions: [first, second, third],
    });
    const positions = [first, { ...second, price: '11' }, { ...third, quantity: '0' }, fourth];

    const { files } = await importFiles({ positions }, { dryRun: true });

    expect(files).toMatchObject([{ rowCount: 4, addedCount: 1, changedCount: 1, removedCount: 1 }]);
  });

  it('lists the portfolios whose value would move, the largest percentage first', async () => {
    const portfolios = ['P1', 'P2', 'P3'].map((id) => ({ portfolio_id: id }));
    await createImportedClient({ portfolios, positions: portfolios });
    const positions = ['1010', '500', '1000'].map((value, index) => ({
      ...portfolios[index],
      market_value_local: value,
    }));

    const { largestMoves } = await importFiles({ positions }, { businessDate: TUESDAY, dryRun: true });

    expect(largestMoves).toMatchObject([
      { portfolioId: 'P2', valueBefore: '1000.00', valueAfter: '500.00', changePercent: '-50.00' },
      { portfolioId: 'P1', valueBefore: '1000.00', valueAfter: '1010.00', changePercent: '1.00' },
    ]);
  });
});

describe('import history', () => {
  async function attemptImports() {
    await importFiles({ fx_rates: [{}] }, { dryRun: true });
    await postImport({ fx_rates: [{ per_eur: '0\u0000' }] });
    await importFiles({ fx_rates: [{}] });
  }

  it('lists every attempt, newest first', async () => {
    await attemptImports();

    const { items } = await getHistory();

    expect(items.map(({ status }) => status)).toEqual(['applied', 'rejected', 'dry_run']);
  });

  it('continues from a cursor', async () => {
    await attemptImports();
    const { nextCursor } = await getHistory({ limit: 2 });

    const page = await getHistory({ limit: 2, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ status: 'dry_run' }], nextCursor: null });
  });

  it('audits every attempt', async () => {
    await attemptImports();

    expect(await readColumn('audit_events', 'action')).toEqual([
      'import.applied',
      'import.checked',
      'import.rejected',
    ]);
  });
});
