import { describe, expect, it } from 'vitest';

import {
  createCashAccount,
  createFxRates,
  createInvestor,
  createPosition,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';

function getPosition({ client, portfolio }, { instrumentId }) {
  return requestAs(client).get(`/portfolios/${portfolio.id}/positions/${instrumentId}`);
}

describe('GET /portfolios/{id}/positions/{instrumentId}', () => {
  it("gives a bond's facts and its amounts in its own currency", async () => {
    const investor = await createInvestor();
    const position = await createPosition(investor.portfolio, {
      marketValueLocal: '194500',
      costLocal: '190000',
      accruedInterest: '1500',
      instrument: { currency: 'USD', couponRate: '3.875', maturityDate: '2029-11-30' },
    });

    expect((await getPosition(investor, position)).body).toMatchObject({
      marketValueLocal: '194500.00',
      costLocal: '190000.00',
      accruedInterestLocal: '1500.00',
      unrealisedGainLocal: '4500.00',
      couponRate: '3.875',
      maturityDate: '2029-11-30',
    });
  });

  it('gives the rate used and its date', async () => {
    const investor = await createInvestor();
    await createFxRates({ GBP: '0.85', USD: '1.08' }, '2027-01-05');
    const position = await createPosition(investor.portfolio, { instrument: { currency: 'USD' } });

    const { body } = await getPosition(investor, position);

    expect(body).toMatchObject({ exchangeRate: '0.787037', exchangeRateDate: '2027-01-05' });
  });

  it('gives no rate for a position in the reporting currency', async () => {
    const investor = await createInvestor();

    const { body } = await getPosition(investor, await createPosition(investor.portfolio));

    expect(body).toMatchObject({ exchangeRate: null, exchangeRateDate: null });
  });

  it('gives its weight in the portfolio', async () => {
    const investor = await createInvestor();
    const position = await createPosition(investor.portfolio, { marketValueLocal: '172' });
    await createCashAccount(investor.portfolio, { ledgerBalance: '828' });

    expect((await getPosition(investor, position)).body.position.weightPercent).toBe('17.2');
  });

  it('returns 404 for an instrument that only another client holds', async () => {
    const otherPosition = await createPosition((await createInvestor()).portfolio);

    const response = await getPosition(await createInvestor(), otherPosition);

    expect(response.status).toBe(404);
  });
});
