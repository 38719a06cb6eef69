import { describe, expect, it } from 'vitest';

import {
  createImportedClient,
  createImportedPayer,
  importFiles,
  RATES,
  readColumn,
  THURSDAY,
} from '../../../test/factories/importFactories.js';
import { createPayment } from '../../../test/factories/paymentFactories.js';
import { requestAs } from '../../../test/testApp.js';

describe('loaded rows', () => {
  it('keeps the positions of a portfolio that the file does not name', async () => {
    const portfolios = [{}, { portfolio_id: 'P2' }];
    await createImportedClient({ portfolios, positions: portfolios });

    await importFiles({ positions: [{ quantity: '150' }] });

    expect(await readColumn('positions', 'quantity')).toEqual(['100', '150']);
  });

  it('loads the positions of stored and new instruments from a file of several batches', async () => {
    const rows = Array.from({ length: 500 }, (_value, index) => ({ instrument_id: `I${index}` }));
    await createImportedClient({ instruments: rows.slice(10) });
    const positions = rows.map((row) => ({ ...row, padding: '\n'.repeat(500) }));

    const { files } = await importFiles({ instruments: rows, positions });

    expect(files[1]).toMatchObject({ file: 'positions', addedCount: 500, changedCount: 0 });
  });

  it('totals two equal fees with different IDs', async () => {
    const fees = ['F1', 'F2'].map((id) => ({ transaction_id: id, type: 'fee', amount: '-50' }));

    await createImportedClient({ transactions: fees });

    expect(await readColumn('transactions', 'sum(amount)')).toEqual(['-100']);
  });

  it('takes a closed portfolio off the Dashboard', async () => {
    const client = await createImportedClient({ positions: [{}] });

    await importFiles({ portfolios: [{ closed_date: THURSDAY }] }, { businessDate: THURSDAY });

    const { body } = await requestAs(client).get('/dashboard');
    expect(body.portfolios).toEqual([]);
  });

  it.each([
    ['an extraction from before the booking', { cash_accounts: [{}] }, '15:00'],
    ['an import of rates alone', { fx_rates: RATES }, '17:00'],
    ['the extraction that includes it', { cash_accounts: [{ ledger_balance: '4000' }] }, '17:00'],
  ])('deducts a payment booked at 16:00 once after %s', async (_description, files, extractionTime) => {
    const payer = await createImportedPayer();
    await createPayment(payer, { status: 'executed', bookedAt: `${THURSDAY}T16:00:00Z` });

    await importFiles(files, { businessDate: THURSDAY, extractedAt: `${THURSDAY}T${extractionTime}:00Z` });

    const { body } = await requestAs(payer.client).get(`/cash-accounts/${payer.account.id}/available`);
    expect(body.availableCash).toBe('4000.00');
  });

  it('stops deducting a payment once a later extraction has the same balance', async () => {
    await createPayment(await createImportedPayer(), {
      status: 'executed',
      bookedAt: `${THURSDAY}T16:00:00Z`,
    });

    await importFiles({ cash_accounts: [{}] }, { businessDate: THURSDAY });

    expect(await readColumn('cash_account_balances', 'ledger_balance')).toEqual(['5000']);
  });
});
