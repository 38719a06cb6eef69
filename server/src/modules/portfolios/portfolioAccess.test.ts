import { describe, expect, it } from 'vitest';

import { createSignedInClient } from '../../../test/factories/accessFactories.js';
import { createInvestor, createPosition } from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';

const RESOURCES = [
  'positions',
  'positions/{instrumentId}',
  'maturities',
  'transactions',
  'transactions/export',
  'snapshots',
];

describe.each(RESOURCES)('GET /portfolios/{id}/%s', (resource) => {
  const getPath = ({ portfolioId, instrumentId }) =>
    `/portfolios/${portfolioId}/${resource.replace('{instrumentId}', instrumentId)}`;

  it("returns 404 for another client's portfolio", async () => {
    const position = await createPosition((await createInvestor()).portfolio);

    const response = await requestAs(await createSignedInClient()).get(getPath(position));

    expect(response.body.code).toBe('not_found');
  });

  it('returns 404 for a closed portfolio', async () => {
    const { client, portfolio } = await createInvestor({ closedDate: '2027-01-07' });

    const response = await requestAs(client).get(getPath(await createPosition(portfolio)));

    expect(response.status).toBe(404);
  });
});
