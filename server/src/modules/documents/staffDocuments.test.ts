import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createClient,
  createSignedInClient,
  createStaffMember,
} from '../../../test/factories/accessFactories.js';
import { createDocument, postWithdrawal } from '../../../test/factories/documentFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { pool } from '../../../test/testDatabase.js';

async function getDocumentPage(query = {}) {
  const { body } = await requestAs(await createStaffMember())
    .get('/admin/documents')
    .query(query)
    .expect(200);
  return body;
}

async function listAuditEvents(action) {
  const { rows } = await pool.query(
    'SELECT staff_name, user_id, details FROM audit_events WHERE action = $1',
    [action],
  );
  return rows;
}

describe('GET /admin/documents', () => {
  it('puts the latest publication first', async () => {
    const client = await createClient();
    const firstDocument = await createDocument(client);
    clock.advanceTime({ minutes: 1 });
    const secondDocument = await createDocument(client);

    const page = await getDocumentPage();

    expect(page).toEqual({ items: [secondDocument, firstDocument], nextCursor: null });
  });

  it('filters by clientNumber', async () => {
    const client = await createClient();
    const document = await createDocument(client);
    await createDocument(await createClient());

    const page = await getDocumentPage({ clientNumber: client.clientNumber });

    expect(page.items).toEqual([document]);
  });

  it('filters by category', async () => {
    const client = await createClient();
    const document = await createDocument(client, { category: 'tax' });
    await createDocument(client, { category: 'advice' });

    const page = await getDocumentPage({ category: 'tax' });

    expect(page.items).toEqual([document]);
  });

  it('filters by isWithdrawn', async () => {
    const client = await createClient();
    const document = await createDocument(client);
    await postWithdrawal(await createDocument(client));

    const page = await getDocumentPage({ isWithdrawn: false });

    expect(page.items).toEqual([document]);
  });

  it('pages through documents that were published at the same instant', async () => {
    const client = await createClient();
    const documents = await Promise.all([
      createDocument(client),
      createDocument(client),
      createDocument(client),
    ]);

    const firstPage = await getDocumentPage({ limit: 2 });
    const secondPage = await getDocumentPage({ limit: 2, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
      documents.map(({ id }) => id).sort(),
    );
  });

  it('returns 404 for a mistyped client number, not an empty list', async () => {
    await createDocument(await createClient({ clientNumber: '004217' }));

    const response = await requestAs(await createStaffMember()).get('/admin/documents?clientNumber=4217');

    expect(response.status).toBe(404);
  });

  it("writes an audit event with the filter to the client's trail", async () => {
    const client = await createClient({ clientNumber: '004217' });

    await getDocumentPage({ clientNumber: '004217' });

    expect(await listAuditEvents('document.listed')).toMatchObject([
      { staff_name: 'Priya Shah', user_id: client.id, details: { clientNumber: '004217' } },
    ]);
  });

  it('returns 403 without the publisher role', async () => {
    const response = await requestAs(await createStaffMember({ roles: ['support'] })).get('/admin/documents');

    expect(response.status).toBe(403);
  });
});

describe('POST /admin/documents/{id}/withdraw', () => {
  it('says that the client had not downloaded the document', async () => {
    const document = await createDocument(await createClient());

    const response = await postWithdrawal(document);

    expect(response.body).toMatchObject({ wasDownloaded: false, firstDownloadedAt: null });
  });

  it('says when the client first downloaded the document', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client);
    await requestAs(client).get(`/documents/${document.id}/file`);
    clock.advanceTime({ minutes: 1 });
    await requestAs(client).get(`/documents/${document.id}/file`);

    const response = await postWithdrawal(document);

    expect(response.body).toMatchObject({
      wasDownloaded: true,
      firstDownloadedAt: '2027-01-08T10:00:00.000Z',
    });
  });

  it('keeps the first withdrawal when repeated', async () => {
    const document = await createDocument(await createClient());
    await postWithdrawal(document, { name: 'Priya Shah' });
    clock.advanceTime({ minutes: 1 });

    const response = await postWithdrawal(document, { name: 'Owen Price' });

    expect(response.body).toMatchObject({
      withdrawnBy: 'Priya Shah',
      withdrawnAt: '2027-01-08T10:00:00.000Z',
    });
  });

  it('writes one audit event for two parallel requests', async () => {
    const client = await createClient();
    const document = await createDocument(client);

    await Promise.all([postWithdrawal(document), postWithdrawal(document)]);

    expect(await listAuditEvents('document.withdrawn')).toEqual([
      {
        staff_name: 'Priya Shah',
        user_id: client.id,
        details: { documentId: document.id, wasDownloaded: false },
      },
    ]);
  });

  it('returns 404 for an unknown document', async () => {
    const response = await postWithdrawal({ id: randomUUID() });

    expect(response.status).toBe(404);
  });

  it('returns 403 without the publisher role', async () => {
    const document = await createDocument(await createClient());

    const response = await postWithdrawal(document, { roles: ['support'] });

    expect(response.status).toBe(403);
  });
});
