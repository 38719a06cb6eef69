import { describe, expect, it } from 'vitest';

import {
  createCashAccount,
  createFxRates,
  createInvestor,
  createPosition,
} from '../../../test/factories/portfolioFactories.js';
import { pool } from '../../../test/testDatabase.js';
import { listPaymentCurrencies, listReportingCurrencies } from './currencyLists.js';

describe('listReportingCurrencies', () => {
  const listCurrencies = ({ client }) => listReportingCurrencies(pool, client.id, '2027-01-08');

  it('offers only GBP before any rate is imported', async () => {
    expect(await listCurrencies(await createInvestor())).toEqual(['GBP']);
  });

  it('offers GBP, then EUR and each currency with a rate in alphabetical order', async () => {
    await createFxRates({ USD: '1.07', GBP: '0.84' }, '2027-01-06');
    await createFxRates({ USD: '1.08', GBP: '0.85', CHF: '0.94' });

    expect(await listCurrencies(await createInvestor())).toEqual(['GBP', 'CHF', 'EUR', 'USD']);
  });

  it('omits a currency that is no longer quoted', async () => {
    await createFxRates({ CYP: '0.585274' }, '2007-12-31');
    await createFxRates();

    expect(await listCurrencies(await createInvestor())).toEqual(['GBP', 'EUR', 'USD']);
  });

  it("omits a currency whose rates start after the client's oldest price", async () => {
    const investor = await createInvestor();
    await createFxRates({ GBP: '0.85', USD: '1.08' }, '2026-09-30');
    await createFxRates({ GBP: '0.85', USD: '1.08', CHF: '0.94' });
    await createPosition(investor.portfolio, { priceDate: '2026-09-30' });

    expect(await listCurrencies(investor)).toEqual(['GBP', 'EUR', 'USD']);
  });

  it('offers only GBP to a holder of sterling while GBP has no rate', async () => {
    const investor = await createInvestor();
    await createFxRates({ USD: '1.08' });
    await createCashAccount(investor.portfolio);

    expect(await listCurrencies(investor)).toEqual(['GBP']);
  });

  it('ignores the holdings of a closed portfolio', async () => {
    const investor = await createInvestor({ closedDate: '2026-10-01' });
    await createFxRates();
    await createPosition(investor.portfolio, { priceDate: '2026-09-30' });

    expect(await listCurrencies(investor)).toEqual(['GBP', 'EUR', 'USD']);
  });
});

describe('listPaymentCurrencies', () => {
  it('omits a currency whose latest rate is stale', async () => {
    await createFxRates({ CHF: '0.94' }, '2027-01-04');
    await createFxRates();

    expect(await listPaymentCurrencies(pool, '2027-01-08')).toEqual(['GBP', 'EUR', 'USD']);
  });
});
