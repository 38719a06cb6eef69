import { describe, expect, it } from 'vitest';

import {
  createImportedClient,
  importFiles,
  MONDAY,
  RATES,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories/importFactories.js';
import { requestAs } from '../../../test/testApp.js';

/** Makes 1 USD worth 0.88 GBP instead of 0.80. */
const TUESDAY_RATE = { date: TUESDAY, currency: 'USD', per_eur: '1.00' };

const importOnTuesday = (files) => importFiles(files, { businessDate: TUESDAY });
const getTotalValue = async (client) => (await requestAs(client).get('/dashboard')).body.totalValue;
const getHistory = async (client) => (await requestAs(client).get('/snapshots?period=MAX')).body;
const listHistoryValues = async (client) => (await getHistory(client)).points.map(({ value }) => value);

describe("the history of a position that keeps Monday's price", () => {
  const DOLLAR_PORTFOLIO = { portfolios: [{ base_currency: 'USD' }], positions: [{}], fx_rates: RATES };

  it('stays flat for sterling in a USD portfolio', async () => {
    const client = await createImportedClient(DOLLAR_PORTFOLIO);

    await importOnTuesday({ positions: [{}], fx_rates: [TUESDAY_RATE] });

    expect(await listHistoryValues(client)).toEqual(['1000.00', '1000.00']);
  });

  it("stays flat when Tuesday's rate arrives after its positions", async () => {
    const client = await createImportedClient(DOLLAR_PORTFOLIO);
    await importOnTuesday({ positions: [{}] });

    await importOnTuesday({ fx_rates: [TUESDAY_RATE] });

    expect(await listHistoryValues(client)).toEqual(['1000.00', '1000.00']);
  });

  it('takes the value that a snapshots file corrects it to', async () => {
    const client = await createImportedClient(DOLLAR_PORTFOLIO);

    await importOnTuesday({ snapshots: [{ value_base: '2000' }] });

    expect(await listHistoryValues(client)).toEqual(['1600.00']);
  });

  it("keeps Monday's rate, as the total does, in the portfolio's base currency", async () => {
    const client = await createImportedClient({
      instruments: [{ currency: 'USD' }],
      positions: [{}],
      fx_rates: RATES,
    });

    await importOnTuesday({ positions: [{}], fx_rates: [TUESDAY_RATE] });

    expect(await listHistoryValues(client)).toEqual(['800.00', '800.00']);
  });
});

describe('a portfolio whose cash is loaded without a position row', () => {
  const SALE = { type: 'sell', instrument_id: 'I1', quantity: '-100' };

  /** Starts with 100 units worth £1,000 and £5,000 of cash, which becomes £6,000. */
  async function importProceeds(transactions) {
    const client = await createImportedClient({ positions: [{}], cash_accounts: [{}] });
    await importOnTuesday({ cash_accounts: [{ ledger_balance: '6000' }], transactions });
    return client;
  }

  it.each([
    ['a sale in full', [SALE]],
    [
      'two sales of half',
      [
        { ...SALE, quantity: '50' },
        { ...SALE, transaction_id: 'T2', quantity: '50' },
      ],
    ],
    ['a maturity', [{ ...SALE, type: 'maturity', quantity: '' }]],
  ])('loses its position after %s', async (_description, transactions) => {
    const client = await importProceeds(transactions);

    expect(await getTotalValue(client)).toBe('6000.00');
  });

  it.each([
    ['a partial sale', [{ ...SALE, quantity: '-40' }]],
    ['a partial redemption', [{ ...SALE, type: 'maturity', quantity: '-40' }]],
    ['a cancelled sale', [{ ...SALE, is_cancelled: 'true' }]],
    ['a sale and a purchase', [SALE, { ...SALE, transaction_id: 'T2', type: 'buy', quantity: '100' }]],
    ['a sale that its positions already reflect', [{ ...SALE, trade_date: MONDAY }]],
    ['a sale that is not booked yet', [{ ...SALE, booking_date: WEDNESDAY }]],
  ])('keeps its position after %s', async (_description, transactions) => {
    const client = await importProceeds(transactions);

    expect(await getTotalValue(client)).toBe('7000.00');
  });

  it('shows no gain from the sale of its last position', async () => {
    const client = await importProceeds([SALE]);

    expect((await getHistory(client)).returnPercent).toBe('0.00');
  });
});

describe('closures', () => {
  it.each(['portfolios', 'cash_accounts'])(
    'counts a row of %s until its future closed_date',
    async (file) => {
      const client = await createImportedClient({ cash_accounts: [{}] });

      await importOnTuesday({ [file]: [{ closed_date: '2027-04-01' }] });

      expect(await getTotalValue(client)).toBe('5000.00');
    },
  );

  it('shows no loss when an account closes with its portfolio', async () => {
    const client = await createImportedClient({ cash_accounts: [{}] });

    await importOnTuesday({
      portfolios: [{ closed_date: TUESDAY }],
      cash_accounts: [{ closed_date: TUESDAY }],
    });

    expect((await getHistory(client)).returnPercent).toBe('0.00');
  });
});

describe('a deposit', () => {
  it("makes no gain when it is booked on a Saturday and is first in Monday's balance", async () => {
    const client = await createImportedClient({ snapshots: [{ date: '2026-12-31' }] });

    await importFiles({
      cash_accounts: [{ ledger_balance: '6000' }],
      transactions: [{ trade_date: '2027-01-02' }],
    });

    expect((await getHistory(client)).returnPercent).toBe('0.00');
  });

  it('makes no gain when the history before it is supplied later', async () => {
    const client = await createImportedClient({ transactions: [{}] });
    await importOnTuesday({ cash_accounts: [{ ledger_balance: '6000' }] });

    await importFiles({ snapshots: [{}] }, { businessDate: THURSDAY });

    expect((await getHistory(client)).returnPercent).toBe('0.00');
  });
});
