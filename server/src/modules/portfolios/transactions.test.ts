import { describe, expect, it } from 'vitest';

import {
  createInstrument,
  createInvestor,
  createPortfolio,
  createTransaction,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';

function getTransactions({ client, portfolio }, query = {}) {
  return requestAs(client).get(`/portfolios/${portfolio.id}/transactions`).query(query);
}

/** Follows `nextCursor` to the last page. */
async function listReferences(investor, query = {}) {
  const { body } = await getTransactions(investor, query).expect(200);
  const laterReferences = body.nextCursor
    ? await listReferences(investor, { ...query, cursor: body.nextCursor })
    : [];
  return [...body.items.map(({ reference }) => reference), ...laterReferences];
}

async function createInvestorWithTransactions(overridesByReference) {
  const investor = await createInvestor();
  for (const [externalId, overrides] of Object.entries(overridesByReference)) {
    await createTransaction(investor.portfolio, { externalId, ...overrides });
  }
  return investor;
}

describe('GET /portfolios/{id}/transactions', () => {
  it("lists the portfolio's own transactions, latest trade date first", async () => {
    const investor = await createInvestorWithTransactions({
      A: { tradeDate: '2026-12-11' },
      B: { tradeDate: '2027-01-06' },
    });
    await createTransaction(await createPortfolio(investor.client));

    expect(await listReferences(investor)).toEqual(['B', 'A']);
  });

  it('keeps an amount in its own currency', async () => {
    const investor = await createInvestorWithTransactions({ A: { amount: '-56112', currency: 'EUR' } });

    expect((await getTransactions(investor)).body.items).toMatchObject([
      { amount: '-56112.00', currency: 'EUR' },
    ]);
  });

  it('omits a cancelled transaction', async () => {
    const investor = await createInvestorWithTransactions({ A: { isCancelled: true }, B: {} });

    expect(await listReferences(investor)).toEqual(['B']);
  });

  it('includes both ends of a date range', async () => {
    const investor = await createInvestorWithTransactions({
      A: { tradeDate: '2027-01-04' },
      B: { tradeDate: '2027-01-05' },
      C: { tradeDate: '2027-01-06' },
      D: { tradeDate: '2027-01-07' },
    });

    expect(await listReferences(investor, { from: '2027-01-05', to: '2027-01-06' })).toEqual(['C', 'B']);
  });

  it('filters by type', async () => {
    const investor = await createInvestorWithTransactions({ A: { type: 'fee' }, B: { type: 'dividend' } });

    expect(await listReferences(investor, { type: 'dividend' })).toEqual(['B']);
  });

  it('filters by instrument', async () => {
    const { id: instrumentId } = await createInstrument();
    const investor = await createInvestorWithTransactions({ A: { instrumentId }, B: {} });

    expect(await listReferences(investor, { instrumentId })).toEqual(['A']);
  });

  it.each([
    ['an instrument name in any case', ' ORÉAL '],
    ['a name typed without its accent and typographic apostrophe', "l'oreal"],
    ['an ISIN', 'fr00001203'],
    ['a description', 'final dividend, 5'],
    ['a percent sign as text', '%'],
    ['a reference', 't-204'],
  ])('searches for %s', async (_target, search) => {
    const instrument = await createInstrument({ name: 'L’Oréal', isin: 'FR0000120321' });
    const investor = await createInvestorWithTransactions({
      'T-204817': { instrumentId: instrument.id, description: 'Final dividend, 5% up' },
      'T-990001': { description: 'Custody fee' },
    });

    expect(await listReferences(investor, { search })).toEqual(['T-204817']);
  });

  it('ignores an empty search', async () => {
    const investor = await createInvestorWithTransactions({ A: {} });

    expect(await listReferences(investor, { search: '' })).toEqual(['A']);
  });

  it('pages through transactions of one date without a gap or a repeat', async () => {
    const investor = await createInvestorWithTransactions({
      A: {},
      B: {},
      C: {},
      D: {},
      E: { tradeDate: '2027-01-04' },
    });

    const references = await listReferences(investor, { limit: 2 });

    expect(references.toSorted()).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  it.each([
    ['a reversed date range', { from: '2027-01-06', to: '2027-01-05' }, 'to'],
    ['an impossible date', { from: '2026-02-30' }, 'from'],
    ['an unknown type', { type: 'gift' }, 'type'],
    ['a damaged cursor', { cursor: 'MjAyNy0wMS0wN3w' }, 'cursor'],
  ])('returns 422 for %s', async (_input, query, field) => {
    const response = await getTransactions(await createInvestor(), query);

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field }] } });
  });
});
