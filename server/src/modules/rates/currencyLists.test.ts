import { describe, expect, it } from 'vitest';

import { createFxRates } from '../../../test/factories/portfolioFactories.js';
import { pool } from '../../../test/testDatabase.js';
import { listPaymentCurrencies, listReportingCurrencies } from './currencyLists.js';

describe('listReportingCurrencies', () => {
  it('offers only GBP before any rate is imported', async () => {
    expect(await listReportingCurrencies(pool)).toEqual(['GBP']);
  });

  it('offers GBP, then EUR and each currency with a rate in alphabetical order', async () => {
    await createFxRates({ USD: '1.07', GBP: '0.84' }, '2027-01-06');
    await createFxRates({ USD: '1.08', GBP: '0.85', CHF: '0.94' });

    expect(await listReportingCurrencies(pool)).toEqual(['GBP', 'CHF', 'EUR', 'USD']);
  });

  it('omits a currency that is no longer quoted', async () => {
    await createFxRates({ CYP: '0.585274' }, '2007-12-31');
    await createFxRates();

    expect(await listReportingCurrencies(pool)).toEqual(['GBP', 'EUR', 'USD']);
  });
});

describe('listPaymentCurrencies', () => {
  it('omits a currency whose latest rate is stale', async () => {
    await createFxRates({ CHF: '0.94' }, '2027-01-04');
    await createFxRates();

    expect(await listPaymentCurrencies(pool, '2027-01-08')).toEqual(['GBP', 'EUR', 'USD']);
  });
});
