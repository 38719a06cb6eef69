import { describe, expect, it } from 'vitest';

import { createClient } from '../../../../test/factories/accessFactories.js';
import {
  createImportedClient,
  createImportedPayer,
  importFiles,
  MONDAY,
  postImport,
  RATES,
  readColumn,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories/importFactories.js';
import { createPayment } from '../../../../test/factories/paymentFactories.js';

describe('age guards', () => {
  it.each([
    ['positions', 'businessDate', '2026-12-31'],
    ['positions', 'extractedAt', `${MONDAY}T17:59:59Z`],
    ['cash_accounts', 'businessDate', '2026-12-31'],
    ['cash_accounts', 'extractedAt', `${MONDAY}T17:59:59Z`],
  ])('refuses %s with an older %s, even with force', async (file, field, value) => {
    const files = { [file]: [{ price_date: '2026-12-31' }] };
    await createImportedClient(files);

    const { body } = await postImport(files, {
      extractedAt: `${MONDAY}T18:00:00Z`,
      [field]: value,
      force: true,
    });

    expect(body.rowErrors[0].message).toMatch(new RegExp(`^${field}.* is older than the loaded`));
  });

  it("refuses positions older than their portfolio's cash", async () => {
    await createImportedClient();
    await importFiles({ cash_accounts: [{}] }, { businessDate: TUESDAY });

    const { body } = await postImport({ positions: [{}] });

    expect(body.rowErrors[0].message).toBe(`businessDate=${MONDAY} is older than the loaded ${TUESDAY}`);
  });

  it.each([
    ['businessDate', '2027-01-09'],
    ['extractedAt', '2027-01-08T10:00:01Z'],
  ])('refuses a future %s', async (field, value) => {
    const { body } = await postImport(
      { fx_rates: RATES },
      { extractedAt: `${MONDAY}T18:00:00Z`, [field]: value },
    );

    expect(body.fieldErrors).toMatchObject([{ field, code: 'in_future' }]);
  });
});

describe('vanishing positions', () => {
  const BOTH_INSTRUMENTS = [{}, { instrument_id: 'I2' }];
  const SALE = { type: 'sell', instrument_id: 'I2' };
  const ON_MONDAY = { trade_date: MONDAY, value_date: MONDAY };
  const PURCHASE = { type: 'buy', instrument_id: 'I2', ...ON_MONDAY };

  const createHolder = (transactions = []) =>
    createImportedClient({ instruments: BOTH_INSTRUMENTS, positions: BOTH_INSTRUMENTS, transactions });

  it('names each position that vanishes without a transaction', async () => {
    await createHolder();

    const { body } = await postImport({ positions: [{}] }, { businessDate: TUESDAY });

    expect(body.rowErrors).toMatchObject([{ value: 'I2', message: expect.stringContaining('portfolio P1') }]);
  });

  it.each([
    [200, 'a sale in this import', [], [SALE]],
    [200, 'a sale on the last business date that arrives now', [], [{ ...SALE, ...ON_MONDAY }]],
    [200, 'an earlier sale that settles now', [{ ...SALE, trade_date: MONDAY }], []],
    [200, 'a cancelled purchase', [PURCHASE], [{ ...PURCHASE, is_cancelled: 'true' }]],
    [422, 'a cancelled sale', [], [{ ...SALE, is_cancelled: 'true' }]],
    [422, 'a sale that the last import included', [{ ...SALE, ...ON_MONDAY }], [{ ...SALE, ...ON_MONDAY }]],
    [422, 'an unsettled purchase', [{ ...SALE, type: 'buy', trade_date: MONDAY, value_date: WEDNESDAY }], []],
    [422, 'a sale from last year', [], [{ ...SALE, trade_date: '2026-06-01', value_date: '2026-06-03' }]],
  ])('returns %i after %s', async (expectedStatus, _description, earlierTransactions, transactions) => {
    await createHolder(earlierTransactions);

    const response = await postImport({ positions: [{}], transactions }, { businessDate: TUESDAY });

    expect(response.status).toBe(expectedStatus);
  });

  it('removes the position with force, and reports what was overridden', async () => {
    await createHolder();

    const report = await importFiles({ positions: [{}] }, { businessDate: TUESDAY, force: true });

    expect(report).toMatchObject({ files: [{ removedCount: 1 }], rowErrors: [{ value: 'I2' }] });
  });
});

describe.each([
  ['portfolio', { portfolios: [{ client_number: '005555' }] }],
  [
    'cash_account',
    {
      portfolios: [{ portfolio_id: 'P2', client_number: '005555' }],
      cash_accounts: [{ portfolio_id: 'P2' }],
    },
  ],
])('a %s that changes owner', (subject, transferFiles) => {
  async function createBothOwners() {
    await createClient({ clientNumber: '005555' });
    return createImportedPayer();
  }

  it('is refused without force', async () => {
    await createBothOwners();

    const { body } = await postImport(transferFiles);

    expect(body.rowErrors).toMatchObject([
      { line: 2, message: expect.stringContaining('from client 004217 to 005555') },
    ]);
  });

  it('is audited under both clients with force', async () => {
    await createBothOwners();

    await importFiles(transferFiles, { force: true });

    const events = await readColumn(
      'audit_events JOIN users ON users.id = user_id',
      `client_number || ' ' || action`,
    );
    expect(events).toEqual([`004217 ${subject}.unassigned`, `005555 ${subject}.assigned`]);
  });

  it('names the date of a scheduled payment that prevents it', async () => {
    await createPayment(await createBothOwners(), { executionDate: '2027-02-01' });

    const { body } = await postImport(transferFiles, { force: true });

    expect(body.rowErrors).toMatchObject([{ message: expect.stringContaining('due on 2027-02-01') }]);
  });

  it('is refused while a payment is open, even with force', async () => {
    await createPayment(await createBothOwners());

    const { body } = await postImport(transferFiles, { force: true });

    expect(body.rowErrors).toMatchObject([
      { message: expect.stringContaining('execute or reject it first') },
    ]);
  });
});

describe('reassignments', () => {
  it("refuses a new owner whose reporting currency lacks rates for the portfolio's history", async () => {
    await createClient({ clientNumber: '005555', reportingCurrency: 'USD' });
    await createImportedClient({ snapshots: [{ date: '2026-12-31' }], fx_rates: RATES });

    const { body } = await postImport({ portfolios: [{ client_number: '005555' }] }, { force: true });

    expect(body.rowErrors[0].message).toContain('GBP to USD on 2026-12-31');
  });

  it('refuses a new currency for an account with payments', async () => {
    await createPayment(await createImportedPayer(), { status: 'executed' });

    const { body } = await postImport(
      { cash_accounts: [{ currency: 'USD' }], fx_rates: RATES },
      { force: true },
    );

    expect(body.rowErrors).toMatchObject([{ column: 'currency', value: 'USD' }]);
  });
});
