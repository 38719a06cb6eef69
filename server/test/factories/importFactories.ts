import { requestAs } from '../testApp.js';
import { pool } from '../testDatabase.js';
import { createSignedInClient, createStaffMember } from './accessFactories.js';

/** The business days before the test clock's Friday 8 January 2027. */
export const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [4, 5, 6, 7].map((day) => `2027-01-0${day}`);

const DEFAULT_ROW_BY_FILE = {
  portfolios: {
    portfolio_id: 'P1',
    client_number: '004217',
    name: 'Global Growth',
    base_currency: 'GBP',
    mandate: 'advisory',
  },
  instruments: { instrument_id: 'I1', name: 'Alder plc', asset_class: 'equity', currency: 'GBP' },
  positions: {
    portfolio_id: 'P1',
    instrument_id: 'I1',
    quantity: '100',
    price: '10',
    price_date: MONDAY,
    market_value_local: '1000',
    cost_local: '900',
  },
  cash_accounts: {
    account_id: 'A1',
    portfolio_id: 'P1',
    currency: 'GBP',
    ledger_balance: '5000',
    iban_or_account: '20004417',
  },
  transactions: {
    transaction_id: 'T1',
    portfolio_id: 'P1',
    type: 'deposit',
    trade_date: TUESDAY,
    value_date: TUESDAY,
    amount: '1000',
    currency: 'GBP',
  },
  snapshots: { portfolio_id: 'P1', date: MONDAY, value_base: '5000', net_flows_base: '0' },
  fx_rates: { date: MONDAY, currency: 'GBP', per_eur: '0.85' },
};

/** 1 USD is 0.80 GBP from Monday on. */
export const RATES = [
  { currency: 'GBP', per_eur: '0.88' },
  { currency: 'USD', per_eur: '1.10' },
];

/** Builds a file from rows that give only the cells in which they differ from the default row. */
function buildCsv(file, rowOverrides) {
  const rows = rowOverrides.map((overrides) => ({ ...DEFAULT_ROW_BY_FILE[file], ...overrides }));
  const names = Object.keys(Object.assign({}, DEFAULT_ROW_BY_FILE[file], ...rows));
  const lines = rows.map((row) => names.map((name) => `"${row[name] ?? ''}"`));
  return [names, ...lines].map((cells) => `${cells.join(',')}\n`).join('');
}

/** Sends `files`, each given as its content or as row overrides. The extraction is at 18:00 by default. */
export async function postImport(files, { businessDate = MONDAY, ...fields } = {}) {
  const request = requestAs(await createStaffMember())
    .post('/admin/imports')
    .field({ businessDate, extractedAt: `${businessDate}T18:00:00Z`, ...fields });
  for (const [file, content] of Object.entries(files)) {
    request.attach(
      file,
      Buffer.from(Array.isArray(content) ? buildCsv(file, content) : content),
      `${file}.csv`,
    );
  }
  return request;
}

/** Like `postImport`, but returns the report and fails the test on a refusal. */
export async function importFiles(files, fields) {
  const { status, body } = await postImport(files, fields);
  if (status !== 200) throw new Error(`import failed with status=${status}: ${body.message}`);
  return body;
}

/** Returns the signed-in client 004217, after importing portfolio P1, instrument I1 and `files` on Monday. */
export async function createImportedClient(files = {}, clientOverrides = {}) {
  const client = await createSignedInClient({ clientNumber: '004217', ...clientOverrides });
  await importFiles({ portfolios: [{}], instruments: [{}], ...files });
  return client;
}

/** Returns one column of a portfolio's snapshots by date. */
async function readSnapshotColumn(column, portfolioId) {
  const { rows } = await pool.query(
    `SELECT date, trim_scale(${column}) AS value
     FROM valuation_snapshots JOIN portfolios ON portfolios.id = portfolio_id
     WHERE external_id = $1`,
    [portfolioId],
  );
  return Object.fromEntries(rows.map(({ date, value }) => [date, value]));
}

export const readSnapshotValues = (portfolioId = 'P1') => readSnapshotColumn('value_base', portfolioId);
export const readSnapshotFlows = (portfolioId = 'P1') => readSnapshotColumn('net_flows_base', portfolioId);

export async function readColumn(tableName, column) {
  const { rows } = await pool.query(`SELECT ${column} AS value FROM ${tableName} ORDER BY 1`);
  return rows.map(({ value }) => value);
}

/** Returns client 004217 and the imported account A1, which holds £5,000. */
export async function createImportedPayer() {
  const client = await createImportedClient({ cash_accounts: [{}] });
  const [id] = await readColumn('cash_accounts', 'id');
  return { client, account: { id, currency: 'GBP' } };
}
