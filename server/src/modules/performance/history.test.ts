import { describe, expect, it } from 'vitest';

import {
  createDailySnapshots,
  createFxRates,
  createInvestor,
  createPortfolio,
  createSnapshots,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';

async function getHistory({ client, portfolio }, period) {
  return (await requestAs(client).get(`/portfolios/${portfolio.id}/snapshots`).query({ period }).expect(200))
    .body;
}

const getCombinedHistory = async (client) =>
  (await requestAs(client).get('/snapshots?period=MAX').expect(200)).body;

const listValues = ({ points }) => points.map(({ value }) => value);

describe('GET /portfolios/{id}/snapshots', () => {
  it.each([
    ['1M', '2026-12-08'],
    ['3M', '2026-10-08'],
    ['6M', '2026-07-08'],
    ['YTD', '2026-12-31'],
    ['1Y', '2026-01-08'],
    ['3Y', '2024-01-08'],
    ['MAX', '2023-09-26'],
    [undefined, '2026-01-08'],
  ])('draws period=%s from %s to the latest snapshot', async (period, startDate) => {
    const investor = await createInvestor();
    await createDailySnapshots(investor.portfolio, 1200);

    const { points } = await getHistory(investor, period);

    expect([points.at(0).date, points.at(-1).date]).toEqual([startDate, '2027-01-07']);
  });

  it('draws what there is of a year that has no return', async () => {
    clock.setTime('2027-03-10T10:00:00Z');
    const investor = await createInvestor();
    await createSnapshots(investor.portfolio, { '2027-02-10': '100', '2027-03-09': '103' });

    expect(await getHistory(investor, 'YTD')).toMatchObject({
      returnPercent: null,
      points: [{ value: '100.00' }, { value: '103.00' }],
    });
  });

  it('is empty without snapshots', async () => {
    const history = await getHistory(await createInvestor(), 'MAX');

    expect(history).toMatchObject({
      returnPercent: null,
      points: [],
      monthlyReturns: [],
      changeBreakdown: null,
    });
  });

  it('sends at most 400 points for 25 years', async () => {
    const investor = await createInvestor();
    await createDailySnapshots(investor.portfolio, 25 * 365);

    expect((await getHistory(investor, 'MAX')).points.length).toBeLessThanOrEqual(400);
  });

  it('converts into EUR, which has no rates of its own', async () => {
    const investor = await createInvestor({ reportingCurrency: 'EUR' });
    await createFxRates({ GBP: '0.80' }, '2027-01-04');
    await createFxRates({ GBP: '0.85' }, '2027-01-07');
    await createSnapshots(investor.portfolio, { '2027-01-06': '680', '2027-01-07': '680' });

    expect(listValues(await getHistory(investor, 'MAX'))).toEqual(['850.00', '800.00']);
  });

  it("has no return for a period that starts before the reporting currency's rates", async () => {
    const investor = await createInvestor({ reportingCurrency: 'USD' });
    await createFxRates({ GBP: '0.85', USD: '1.08' }, '2027-01-07');
    await createSnapshots(investor.portfolio, { '2027-01-06': '800', '2027-01-07': '850' });

    expect(await getHistory(investor, 'MAX')).toMatchObject({
      returnPercent: null,
      points: [{ date: '2027-01-07', value: '1080.00' }],
    });
  });

  it.each([
    ['1M', 12],
    ['3Y', 36],
    ['MAX', 41],
  ])('gives period=%s %i monthly returns', async (period, monthCount) => {
    const investor = await createInvestor();
    await createDailySnapshots(investor.portfolio, 1200);

    expect((await getHistory(investor, period)).monthlyReturns).toHaveLength(monthCount);
  });

  it('returns 422 for an unknown period', async () => {
    const { client, portfolio } = await createInvestor();

    const response = await requestAs(client).get(`/portfolios/${portfolio.id}/snapshots?period=5Y`);

    expect(response.status).toBe(422);
  });
});

describe('GET /snapshots', () => {
  it("sums the client's portfolios, carrying each over the days that it lacks", async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-05': '100', '2027-01-07': '110' });
    await createSnapshots(await createPortfolio(client), { '2027-01-05': '50', '2027-01-06': '51' });
    await createSnapshots((await createInvestor()).portfolio, { '2027-01-06': '9000' });

    expect(listValues(await getCombinedHistory(client))).toEqual(['150.00', '151.00', '161.00']);
  });

  it("counts a carried day's flow once", async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-05': '100', '2027-01-06': { value: '150', flow: '50' } });
    await createSnapshots(await createPortfolio(client), { '2027-01-05': '10', '2027-01-07': '10' });

    expect((await getCombinedHistory(client)).returnPercent).toBe('0.00');
  });

  describe.each([
    ['after its last snapshot', '2027-01-06', ['200.00', '220.00', '100.00', '100.00']],
    ['on its last snapshot', '2027-01-05', ['200.00', '100.00', '100.00']],
  ])('with a portfolio closed %s', (_timing, closedDate, expectedValues) => {
    async function getHistoryWithClosure() {
      const { client, portfolio } = await createInvestor();
      await createSnapshots(portfolio, { '2027-01-04': '100', '2027-01-07': '100' });
      await createSnapshots(await createPortfolio(client, { closedDate }), {
        '2027-01-04': '100',
        '2027-01-05': '120',
      });
      return getCombinedHistory(client);
    }

    it('holds its value only until the closure', async () => {
      expect(listValues(await getHistoryWithClosure())).toEqual(expectedValues);
    });

    it('keeps its gain and does not count the closure as a loss', async () => {
      expect((await getHistoryWithClosure()).returnPercent).toBe('10.00');
    });
  });

  it("ignores snapshots dated after a portfolio's closure", async () => {
    const { client, portfolio } = await createInvestor({ closedDate: '2027-01-06' });
    await createSnapshots(portfolio, { '2027-01-05': '100', '2027-01-07': '100' });

    expect(listValues(await getCombinedHistory(client))).toEqual(['100.00', '0.00']);
  });
});
