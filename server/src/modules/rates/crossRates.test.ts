import { describe, expect, it } from 'vitest';

import { createFxRates } from '../../../test/factories/portfolioFactories.js';
import { pool } from '../../../test/testDatabase.js';
import { convertAmount, findCrossRate } from './crossRates.js';

describe('findCrossRate', () => {
  it('uses the latest rates on or before the date', async () => {
    await createFxRates({ GBP: '0.84', USD: '1.07' }, '2027-01-04');
    await createFxRates({ GBP: '0.85', USD: '1.08' }, '2027-01-05');
    await createFxRates({ GBP: '0.86', USD: '1.09' }, '2027-01-07');

    const rate = await findCrossRate(pool, 'USD', 'GBP', '2027-01-06');

    expect(rate).toEqual({ fromPerEur: '1.08', toPerEur: '0.85', rateDate: '2027-01-05', isStale: false });
  });

  it('is stale when either rate is more than 3 business days old', async () => {
    await createFxRates({ GBP: '0.85' }, '2027-01-08');
    await createFxRates({ USD: '1.08' }, '2027-01-04');

    const rate = await findCrossRate(pool, 'USD', 'GBP', '2027-01-08');

    expect(rate.isStale).toBe(true);
  });

  it('returns undefined when a currency has no rate', async () => {
    await createFxRates({ GBP: '0.85' });

    expect(await findCrossRate(pool, 'USD', 'GBP', '2027-01-08')).toBeUndefined();
  });

  it('needs no rate between a currency and itself', async () => {
    const rate = await findCrossRate(pool, 'GBP', 'GBP', '2027-01-08');

    expect(convertAmount('100.25', rate).toFixed()).toBe('100.25');
  });

  it('treats EUR as 1 per EUR', async () => {
    await createFxRates({ GBP: '0.85' });

    const rate = await findCrossRate(pool, 'EUR', 'GBP', '2027-01-08');

    expect(convertAmount('8000', rate).toFixed()).toBe('6800');
  });
});

describe('convertAmount', () => {
  it('is exact when the cross rate is a recurring decimal', () => {
    expect(convertAmount('1080', { fromPerEur: '1.08', toPerEur: '0.85' }).toFixed()).toBe('850');
  });
});
