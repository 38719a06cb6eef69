import { describe, expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../../../test/factories/accessFactories.js';
import { createDocument, postWithdrawal } from '../../../test/factories/documentFactories.js';
import { createPortfolio } from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { pool } from '../../../test/testDatabase.js';

async function listDocuments(client) {
  const { body } = await requestAs(client).get('/documents').expect(200);
  return body.items;
}

const postRead = (client, document) => requestAs(client).post(`/documents/${document.id}/read`);

describe('GET /documents', () => {
  it('describes a published document', async () => {
    const client = await createSignedInClient();
    const portfolio = await createPortfolio(client, { name: 'Global Growth' });
    const { id } = await createDocument(client, { portfolioId: portfolio.externalId });

    expect(await listDocuments(client)).toEqual([
      {
        id,
        category: 'statement',
        title: 'December 2026 statement',
        issueDate: '2027-01-04',
        taxYear: '2026/27',
        coversTaxYear: false,
        portfolioName: 'Global Growth',
        sizeBytes: 200,
        readAt: null,
      },
    ]);
  });

  it('puts the latest issue date first', async () => {
    const client = await createSignedInClient();
    await createDocument(client, { issueDate: '2026-06-01' });
    await createDocument(client, { issueDate: '2027-01-04' });
    await createDocument(client, { issueDate: '2025-03-03' });

    const documents = await listDocuments(client);

    expect(documents.map(({ issueDate }) => issueDate)).toEqual(['2027-01-04', '2026-06-01', '2025-03-03']);
  });

  it('files a 2025/26 certificate issued in May 2026 under 2025/26', async () => {
    const client = await createSignedInClient();
    await createDocument(client, { category: 'tax', issueDate: '2026-05-29', taxYear: '2025/26' });

    expect(await listDocuments(client)).toMatchObject([{ taxYear: '2025/26', coversTaxYear: true }]);
  });

  it("omits another client's documents", async () => {
    await createDocument(await createClient());

    expect(await listDocuments(await createSignedInClient())).toEqual([]);
  });

  it('omits a withdrawn document', async () => {
    const client = await createSignedInClient();
    await postWithdrawal(await createDocument(client));

    expect(await listDocuments(client)).toEqual([]);
  });

  it('omits the name of a portfolio that has moved to another client', async () => {
    const client = await createSignedInClient();
    const portfolio = await createPortfolio(client);
    await createDocument(client, { portfolioId: portfolio.externalId });
    await pool.query('UPDATE portfolios SET user_id = $1', [(await createClient()).id]);

    expect(await listDocuments(client)).toMatchObject([{ portfolioName: null }]);
  });
});

describe('POST /documents/{id}/read', () => {
  it('marks only that document read', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client, { issueDate: '2027-01-04' });
    await createDocument(client, { issueDate: '2026-12-02' });

    await postRead(client, document).expect(204);

    expect(await listDocuments(client)).toMatchObject([
      { readAt: '2027-01-08T10:00:00.000Z' },
      { readAt: null },
    ]);
  });

  it('keeps the time of the first read', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client);
    await postRead(client, document);
    clock.advanceTime({ minutes: 1 });

    await postRead(client, document).expect(204);

    expect(await listDocuments(client)).toMatchObject([{ readAt: '2027-01-08T10:00:00.000Z' }]);
  });

  it('is not implied by a download', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client);

    await requestAs(client).get(`/documents/${document.id}/file`).expect(200);

    expect(await listDocuments(client)).toMatchObject([{ readAt: null }]);
  });

  it("returns 404 for another client's document", async () => {
    const document = await createDocument(await createClient());

    const response = await postRead(await createSignedInClient(), document);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a withdrawn document', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client);
    await postWithdrawal(document);

    const response = await postRead(client, document);

    expect(response.status).toBe(404);
  });
});
