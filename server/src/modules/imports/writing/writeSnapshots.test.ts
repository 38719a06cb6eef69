import { describe, expect, it } from 'vitest';

import {
  createImportedClient,
  createImportedPayer,
  importFiles,
  MONDAY,
  RATES,
  readSnapshotFlows,
  readSnapshotValues,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories/importFactories.js';
import { createPayment } from '../../../../test/factories/paymentFactories.js';
import { requestAs } from '../../../../test/testApp.js';

const DOLLAR_POSITION = { instruments: [{ currency: 'USD' }], positions: [{}], fx_rates: RATES };

describe('derived snapshots', () => {
  it('sums positions, accrued interest and open accounts in the base currency', async () => {
    await createImportedClient({
      ...DOLLAR_POSITION,
      positions: [{ accrued_interest: '50' }],
      cash_accounts: [{}, { account_id: 'A2', closed_date: MONDAY }],
    });

    // $1,050 × 0.80 + £5,000
    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '5840' });
  });

  it('includes the stored positions when only cash is loaded', async () => {
    await createImportedClient({ positions: [{}] });

    await importFiles({ cash_accounts: [{}] }, { businessDate: TUESDAY });

    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '1000', [TUESDAY]: '6000' });
  });

  it('uses the imported balance, which no executed payment reduces', async () => {
    await createPayment(await createImportedPayer(), { status: 'executed' });

    await importFiles({ positions: [{}] }, { businessDate: TUESDAY });

    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '5000', [TUESDAY]: '6000' });
  });

  it('writes none for an import of rates alone', async () => {
    await createImportedClient({ positions: [{}] });

    await importFiles({ fx_rates: RATES }, { businessDate: TUESDAY });

    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '1000' });
  });

  it.each([
    ['its last position is closed', { positions: [{}] }, { positions: [{ quantity: '0' }] }],
    [
      'its only account moves away',
      { cash_accounts: [{}] },
      { portfolios: [{ portfolio_id: 'P2' }], cash_accounts: [{ portfolio_id: 'P2' }] },
    ],
  ])('values a portfolio at 0 once %s', async (_description, mondayFiles, tuesdayFiles) => {
    await createImportedClient(mondayFiles);

    await importFiles(tuesdayFiles, { businessDate: TUESDAY });

    expect(await readSnapshotValues()).toMatchObject({ [TUESDAY]: '0' });
  });

  it('revalues the past days that a corrected rate serves', async () => {
    await createImportedClient(DOLLAR_POSITION);
    await importFiles({ positions: [{ price_date: TUESDAY }] }, { businessDate: TUESDAY });
    const wednesdayRates = RATES.map((rate) => ({ ...rate, date: WEDNESDAY }));
    await importFiles(
      { positions: [{ price_date: WEDNESDAY }], fx_rates: wednesdayRates },
      { businessDate: WEDNESDAY },
    );

    await importFiles({ fx_rates: [{ currency: 'USD', per_eur: '1.00' }] }, { businessDate: THURSDAY });

    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '880', [TUESDAY]: '880', [WEDNESDAY]: '800' });
  });

  it.each([
    ['values', readSnapshotValues, '6250'],
    ['flows', readSnapshotFlows, '1250'],
  ])('converts past %s to a new base currency', async (_description, readSnapshots, expectedAmount) => {
    await createImportedClient({
      cash_accounts: [{}],
      transactions: [{ trade_date: MONDAY }],
      fx_rates: RATES,
    });

    await importFiles({ portfolios: [{ base_currency: 'USD' }] }, { businessDate: TUESDAY });

    expect(await readSnapshots()).toEqual({ [MONDAY]: expectedAmount });
  });

  it('shows no gain from a deposit whose row arrives 3 days late', async () => {
    const client = await createImportedClient({ snapshots: [{ date: '2026-12-31' }] });
    for (const businessDate of [MONDAY, TUESDAY, WEDNESDAY, THURSDAY]) {
      await importFiles({ cash_accounts: [{ ledger_balance: '6000' }] }, { businessDate });
    }

    await importFiles({ transactions: [{ trade_date: MONDAY }] }, { businessDate: THURSDAY });

    const { body } = await requestAs(client).get('/dashboard');
    expect(body.performance.yearToDate.returnPercent).toBe('0.00');
  });
});

describe('supplied snapshots', () => {
  const SUPPLIED = { snapshots: [{ value_base: '777' }] };

  it.each([
    ['before it', SUPPLIED, DOLLAR_POSITION],
    ['with it', {}, { ...SUPPLIED, ...DOLLAR_POSITION }],
    ['after it', DOLLAR_POSITION, SUPPLIED],
    ['with a corrected rate', DOLLAR_POSITION, { ...SUPPLIED, fx_rates: [{ per_eur: '0.9' }] }],
  ])('wins over a derived snapshot when loaded %s', async (_description, firstFiles, secondFiles) => {
    await createImportedClient(firstFiles);

    await importFiles(secondFiles);

    expect(await readSnapshotValues()).toEqual({ [MONDAY]: '777' });
  });
});
