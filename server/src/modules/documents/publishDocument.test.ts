import { describe, expect, it } from 'vitest';

import { listAuditRows } from '../../../test/authRequests.js';
import { createClient } from '../../../test/factories/accessFactories.js';
import {
  createDocument,
  createPdfContent,
  postDocument,
  postWithdrawal,
} from '../../../test/factories/documentFactories.js';
import { createPortfolio } from '../../../test/factories/portfolioFactories.js';
import { clock } from '../../../test/testClock.js';
import { countRows } from '../../../test/testDatabase.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

describe('POST /admin/documents', () => {
  it('returns the new document', async () => {
    const client = await createClient();
    await createPortfolio(client, { externalId: 'P-1001' });

    const document = await createDocument(client, { portfolioId: 'P-1001', taxYear: '2025/26' });

    expect(document).toMatchObject({
      clientNumber: client.clientNumber,
      portfolioId: 'P-1001',
      taxYear: '2025/26',
      publishedAt: '2027-01-08T10:00:00.000Z',
      publishedBy: 'Priya Shah',
      wasDownloaded: false,
    });
  });

  it('reads blank optional fields as absent', async () => {
    const document = await createDocument(await createClient(), { portfolioId: '', taxYear: '' });

    expect(document).toMatchObject({ portfolioId: null, taxYear: null });
  });

  it('stores a typed tax year in canonical form', async () => {
    const document = await createDocument(await createClient(), { taxYear: ' 2025-2026 ' });

    expect(document.taxYear).toBe('2025/26');
  });

  it('accepts the date in London as issueDate', async () => {
    clock.setTime('2027-06-30T23:30:00Z');

    const response = await postDocument(await createClient(), { issueDate: '2027-07-01' });

    expect(response.status).toBe(201);
  });

  it('writes an audit event', async () => {
    const client = await createClient();

    const document = await createDocument(client);

    expect(await listAuditRows()).toMatchObject([
      {
        action: 'document.published',
        staff_name: 'Priya Shah',
        user_id: client.id,
        details: { documentId: document.id },
      },
    ]);
  });

  it('returns 403 without the publisher role', async () => {
    const response = await postDocument(await createClient(), { roles: ['support', 'importer', 'approver'] });

    expect(response.status).toBe(403);
  });
});

describe('publishing the same file again', () => {
  const content = createPdfContent();

  it('returns the existing document with 200', async () => {
    const client = await createClient();
    const document = await createDocument(client, { content });

    const response = await postDocument(client, { content, title: 'Another title' });

    expect(response).toMatchObject({ status: 200, body: document });
  });

  it('creates one document from 10 parallel requests', async () => {
    const client = await createClient();

    const responses = await Promise.all(Array.from({ length: 10 }, () => postDocument(client, { content })));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
  });

  it('stores one copy for two clients', async () => {
    await createDocument(await createClient(), { content });

    await createDocument(await createClient(), { content });

    expect(await countRows('document_files')).toBe(1);
  });

  it('returns 409 after a withdrawal', async () => {
    const client = await createClient();
    await postWithdrawal(await createDocument(client, { content }));

    const response = await postDocument(client, { content });

    expect(response.status).toBe(409);
  });

  it('creates a document after a withdrawal when republish is set', async () => {
    const client = await createClient();
    await postWithdrawal(await createDocument(client, { content }));

    const response = await postDocument(client, { content, title: 'Corrected title', republish: 'true' });

    expect(response).toMatchObject({ status: 201, body: { title: 'Corrected title' } });
  });

  it('returns the republished document, not the withdrawn one', async () => {
    const client = await createClient();
    await postWithdrawal(await createDocument(client, { content }));
    const republishedDocument = await createDocument(client, { content, republish: 'true' });

    const response = await postDocument(client, { content });

    expect(response.body.id).toBe(republishedDocument.id);
  });
});

describe('invalid uploads', () => {
  it.each([
    ['a file that is not a PDF', { content: Buffer.from('<html>%PDF-1.7 %%EOF</html>') }, 'file', 'not_pdf'],
    ['an empty file', { content: Buffer.alloc(0) }, 'file', 'empty_file'],
    ['a truncated PDF', { content: createPdfContent().subarray(0, 100) }, 'file', 'truncated_pdf'],
    ['an unknown client', { clientNumber: '999999' }, 'clientNumber', 'unknown_client'],
    ['an unknown portfolio', { portfolioId: 'P-404' }, 'portfolioId', 'unknown_portfolio'],
    ['an unknown category', { category: 'invoice' }, 'category', 'invalid'],
    ['a blank title', { title: ' \n ' }, 'title', 'required'],
    ['a title of 151 characters', { title: 'x'.repeat(151) }, 'title', 'invalid'],
    ['a date that does not exist', { issueDate: '2026-02-30' }, 'issueDate', 'invalid'],
    ['a future date', { issueDate: '2027-01-09' }, 'issueDate', 'future_date'],
    ['a tax year that spans three years', { taxYear: '2025/27' }, 'taxYear', 'invalid'],
  ])('returns 422 for %s', async (_description, fields, field, code) => {
    const response = await postDocument(await createClient(), fields);

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ field, code }] } });
  });

  it("returns 422 for another client's portfolio", async () => {
    const portfolio = await createPortfolio(await createClient());

    const response = await postDocument(await createClient(), { portfolioId: portfolio.externalId });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: [{ code: 'unknown_portfolio' }] } });
  });

  it('returns 413 for a file one byte over 20 MB', async () => {
    const response = await postDocument(await createClient(), {
      content: createPdfContent(MAX_FILE_BYTES + 1),
    });

    expect(response.status).toBe(413);
  });

  it.each(['documents', 'document_files', 'audit_events'])('leaves %s empty', async (tableName) => {
    await postDocument(await createClient(), { portfolioId: 'P-404' });

    expect(await countRows(tableName)).toBe(0);
  });
});
