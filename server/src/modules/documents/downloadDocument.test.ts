import { describe, expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../../../test/factories/accessFactories.js';
import {
  createDocument,
  createPdfContent,
  postWithdrawal,
} from '../../../test/factories/documentFactories.js';
import { requestAs } from '../../../test/testApp.js';

const KILOBYTE = 1024;

const getFile = (client, document) => requestAs(client).get(`/documents/${document.id}/file`);

describe('GET /documents/{id}/file', () => {
  it.each([200, 512 * KILOBYTE, 512 * KILOBYTE + 1, 20 * KILOBYTE * KILOBYTE])(
    'returns an upload of %i bytes unchanged',
    async (sizeBytes) => {
      const client = await createSignedInClient();
      const content = createPdfContent(sizeBytes);
      const document = await createDocument(client, { content });

      const response = await getFile(client, document);

      expect(content.equals(response.body)).toBe(true);
    },
  );

  it('describes the file in its headers', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client, { content: createPdfContent(300) });

    const response = await getFile(client, document);

    expect(response.headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': '300',
      'content-disposition': 'attachment; filename="December 2026 statement.pdf"',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['quotes', 'The "Growth" report', 'filename="The Growth report.pdf"'],
    ['a line break', 'Report\r\nX-Extra 1', 'filename="Report X-Extra 1.pdf"'],
    ['Latin-1 accents', 'Nestlé', `filename*=UTF-8''Nestl%C3%A9.pdf`],
    ['other accents', 'Łódź', `filename*=UTF-8''%C5%81%C3%B3d%C5%BA.pdf`],
  ])('names the file safely when the title has %s', async (_description, title, expectedParameter) => {
    const client = await createSignedInClient();
    const document = await createDocument(client, { title });

    const response = await getFile(client, document);

    expect(response.headers['content-disposition']).toContain(expectedParameter);
  });

  it("returns 404 for another client's document", async () => {
    const document = await createDocument(await createClient());

    const response = await getFile(await createSignedInClient(), document);

    expect(response.status).toBe(404);
  });

  it('returns 404 for a withdrawn document', async () => {
    const client = await createSignedInClient();
    const document = await createDocument(client);
    await postWithdrawal(document);

    const response = await getFile(client, document);

    expect(response.status).toBe(404);
  });

  it('still serves a file that was withdrawn from another client', async () => {
    const client = await createSignedInClient();
    const content = createPdfContent();
    const document = await createDocument(client, { content });
    await postWithdrawal(await createDocument(await createClient(), { content }));

    const response = await getFile(client, document);

    expect(response.body).toEqual(content);
  });
});
