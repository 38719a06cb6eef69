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

const NOT_AVAILABLE = { valueChange: null, returnPercent: null };

const getDashboard = async (client) => (await requestAs(client).get('/dashboard').expect(200)).body;
const getPerformance = async (client) => (await getDashboard(client)).performance;

describe('GET /dashboard performance', () => {
  it("shows Friday's move on Monday morning", async () => {
    clock.setTime('2027-01-11T08:00:00Z');
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-06': '90', '2027-01-07': '100', '2027-01-08': '101' });

    expect((await getPerformance(client)).day).toEqual({ valueChange: '1.00', returnPercent: '1.00' });
  });

  it("keeps Friday's move when an emptied portfolio closes at the weekend", async () => {
    clock.setTime('2027-01-11T08:00:00Z');
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-07': '100', '2027-01-08': '101' });
    await createSnapshots(await createPortfolio(client, { closedDate: '2027-01-09' }), { '2027-01-07': '0' });

    expect((await getPerformance(client)).day).toEqual({ valueChange: '1.00', returnPercent: '1.00' });
  });

  it('compares the two latest snapshots even when they are over a year old', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2025-03-03': '90', '2025-03-04': '100', '2025-03-05': '98' });

    expect((await getPerformance(client)).day).toEqual({ valueChange: '-2.00', returnPercent: '-2.00' });
  });

  it('has no day change with one snapshot', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-07': '100' });

    expect((await getPerformance(client)).day).toEqual(NOT_AVAILABLE);
  });

  it('counts a deposit in the value change and not in the return', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-06': '100', '2027-01-07': { value: '151', flow: '50' } });

    expect((await getPerformance(client)).day).toEqual({ valueChange: '51.00', returnPercent: '1.00' });
  });

  it('starts the year from 31 December', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2026-12-31': '100', '2027-01-02': '102', '2027-01-07': '103' });

    expect((await getPerformance(client)).yearToDate).toEqual({ valueChange: '3.00', returnPercent: '3.00' });
  });

  it('starts 2024 from Friday 29 December 2023', async () => {
    clock.setTime('2024-02-15T10:00:00Z');
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2023-12-28': '90', '2023-12-29': '100', '2024-02-14': '105' });

    expect((await getPerformance(client)).yearToDate.returnPercent).toBe('5.00');
  });

  it('starts a month from the Friday before a bank holiday weekend', async () => {
    clock.setTime('2026-09-10T10:00:00Z');
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2025-12-31': '50', '2026-08-28': '100', '2026-09-09': '102' });

    expect((await getPerformance(client)).monthToDate.returnPercent).toBe('2.00');
  });

  it('does not fall back over a business day without a snapshot', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2026-12-30': '100', '2027-01-07': '103' });

    expect((await getPerformance(client)).yearToDate).toEqual(NOT_AVAILABLE);
  });

  it('has no year to date for a portfolio opened in February', async () => {
    clock.setTime('2027-03-10T10:00:00Z');
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-02-10': '100', '2027-03-09': '103' });

    expect((await getPerformance(client)).yearToDate).toEqual(NOT_AVAILABLE);
  });

  it("converts history at each day's own rate", async () => {
    const { client, portfolio } = await createInvestor({ baseCurrency: 'USD' });
    await createFxRates({ GBP: '0.88', USD: '1.10' }, '2026-12-31');
    await createFxRates({ GBP: '0.81', USD: '1.08' }, '2027-01-06');
    await createSnapshots(portfolio, { '2026-12-31': '100000', '2027-01-07': '100000' });

    // GBP per USD falls from 0.80 to 0.75.
    expect((await getPerformance(client)).yearToDate).toEqual({
      valueChange: '-5000.00',
      returnPercent: '-6.25',
    });
  });

  it("treats a new portfolio's first value as an inflow in place of its flows", async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2027-01-06': '1000000', '2027-01-07': '1010000' });
    await createSnapshots(await createPortfolio(client), {
      '2027-01-07': { value: '500000', flow: '480000' },
    });

    expect((await getPerformance(client)).day.returnPercent).toBe('1.00');
  });

  it('carries the value of a portfolio whose last snapshot is over a year old', async () => {
    const { client, portfolio } = await createInvestor();
    await createSnapshots(portfolio, { '2025-01-02': '1', '2026-12-31': '100', '2027-01-07': '110' });
    await createSnapshots(await createPortfolio(client), { '2025-06-30': '100' });

    expect((await getPerformance(client)).yearToDate.returnPercent).toBe('5.00');
  });

  it('gives each portfolio its own year to date', async () => {
    const { client, portfolio } = await createInvestor({ name: 'Growth' });
    await createSnapshots(portfolio, { '2026-12-31': '100', '2027-01-07': '110' });
    await createSnapshots(await createPortfolio(client, { name: 'Income' }), { '2027-01-07': '100' });

    expect((await getDashboard(client)).portfolios).toMatchObject([
      { name: 'Growth', yearToDateReturnPercent: '10.00' },
      { name: 'Income', yearToDateReturnPercent: null },
    ]);
  });

  it('draws the sparkline over the last year', async () => {
    const { client, portfolio } = await createInvestor();
    await createDailySnapshots(portfolio, 400);

    const { sparkline } = await getDashboard(client);

    expect([sparkline.at(0).date, sparkline.at(-1).date]).toEqual(['2026-01-08', '2027-01-07']);
  });
});
