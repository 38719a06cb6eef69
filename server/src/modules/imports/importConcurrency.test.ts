import { describe, expect, it, vi } from 'vitest';

import {
  createImportedPayer,
  importFiles,
  readColumn,
  THURSDAY,
} from '../../../test/factories/importFactories.js';
import { createClient, PIN } from '../../../test/factories/accessFactories.js';
import { createPayment } from '../../../test/factories/paymentFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { pool } from '../../../test/testDatabase.js';
import { runInTransaction } from '../../database/runInTransaction.js';

const NIGHT_FILES = {
  portfolios: [{ name: 'Renamed' }, { portfolio_id: 'P2' }],
  positions: [{}],
  cash_accounts: [{ ledger_balance: '7000' }],
};
/** Stops an import after it has written portfolios and positions. */
const SNAPSHOTS_LOCK_SQL = 'LOCK valuation_snapshots IN SHARE MODE';
/** The lock that an import on another server instance holds. */
const IMPORT_LOCK_SQL = `SELECT pg_advisory_xact_lock('imports'::regclass::bigint)`;
const BLOCKED_CONNECTIONS_SQL = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const startImport = (files, fields = {}) => importFiles(files, { businessDate: THURSDAY, ...fields });

async function countBlockedConnections() {
  const { rowCount } = await pool.query(`SELECT FROM ${BLOCKED_CONNECTIONS_SQL}`);
  return rowCount;
}

/** Runs `action` while the imports of `startImports` wait for `lockSql`, then lets them finish. */
async function runDuringImports(lockSql, startImports, action) {
  const { result, settledImports } = await runInTransaction(pool, async (transaction) => {
    await transaction.query(lockSql);
    const settledImports = Promise.allSettled(startImports());
    await vi.waitUntil(countBlockedConnections, { timeout: 30_000 });
    return { result: await action(), settledImports };
  });
  return { result, imports: await settledImports };
}

describe('during an import', () => {
  it('shows a client the figures from before it', async () => {
    const { client } = await createImportedPayer();

    const { result } = await runDuringImports(
      SNAPSHOTS_LOCK_SQL,
      () => [startImport(NIGHT_FILES)],
      () => requestAs(client).get('/dashboard'),
    );

    expect(result.body.totalValue).toBe('5000.00');
  });

  it('lets a client pay', async () => {
    const payer = await createImportedPayer();
    const draft = await createPayment(payer, { status: 'draft' });
    const submitPayment = () =>
      requestAs(payer.client).post(`/payments/${draft.id}/submit`).send({ pin: PIN });

    const { result } = await runDuringImports(
      SNAPSHOTS_LOCK_SQL,
      () => [startImport(NIGHT_FILES)],
      submitPayment,
    );

    expect(result.body.status).toBe('submitted');
  });

  it('refuses a change of owner when a payment is submitted after the checks', async () => {
    const payer = await createImportedPayer();
    await createClient({ clientNumber: '005555' });
    const startTransfer = () => [startImport({ portfolios: [{ client_number: '005555' }] }, { force: true })];

    const { imports } = await runDuringImports(SNAPSHOTS_LOCK_SQL, startTransfer, () => createPayment(payer));

    expect(imports[0].reason.message).toContain('execute or reject it first');
  });
});

describe('an import that loses its database connection', () => {
  async function interruptImport() {
    await createImportedPayer();
    const closeConnection = () =>
      pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_CONNECTIONS_SQL}`);
    await runDuringImports(SNAPSHOTS_LOCK_SQL, () => [startImport(NIGHT_FILES)], closeConnection);
  }

  it('leaves nothing', async () => {
    await interruptImport();

    expect(await readColumn('positions', 'quantity')).toEqual([]);
  });

  it('can be repeated', async () => {
    await interruptImport();

    const report = await startImport(NIGHT_FILES);

    expect(report.status).toBe('applied');
  });
});

describe('more simultaneous imports than pool connections', () => {
  const startImports = () => Array.from({ length: 12 }, () => startImport({ instruments: [{}] }));

  it('runs them one after the other', async () => {
    const reports = await Promise.all(startImports());

    expect(reports.filter(({ files }) => files[0].addedCount === 1)).toHaveLength(1);
  });

  it("waits for another instance's import on one connection", async () => {
    async function countBlockedOnceSent() {
      await vi.waitUntil(async () => (await readColumn('staff_tokens', 'id')).length === 12, {
        timeout: 30_000,
      });
      return countBlockedConnections();
    }

    const { result } = await runDuringImports(IMPORT_LOCK_SQL, startImports, countBlockedOnceSent);

    expect(result).toBe(1);
  });
});
