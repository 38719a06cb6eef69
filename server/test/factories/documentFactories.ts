import { randomBytes } from 'node:crypto';

import { requestAs } from '../testApp.js';
import { createStaffMember } from './accessFactories.js';

const PDF_HEADER = Buffer.from('%PDF-1.7\n');
const PDF_TRAILER = Buffer.from('\n%%EOF\n');

/** Returns random bytes between a PDF's header and its end-of-file marker. */
export function createPdfContent(sizeBytes = 200) {
  const body = randomBytes(sizeBytes - PDF_HEADER.length - PDF_TRAILER.length);
  return Buffer.concat([PDF_HEADER, body, PDF_TRAILER]);
}

export async function postDocument(
  client,
  { content = createPdfContent(), roles = ['publisher'], ...fields } = {},
) {
  return requestAs(await createStaffMember({ roles }))
    .post('/admin/documents')
    .field({
      clientNumber: client.clientNumber,
      category: 'statement',
      title: 'December 2026 statement',
      issueDate: '2027-01-04',
      ...fields,
    })
    .attach('file', content, 'statement.pdf');
}

export async function createDocument(client, fields = {}) {
  const { status, body } = await postDocument(client, fields);
  if (status !== 201) throw new Error(`POST /admin/documents returned ${status}: ${body.message}`);
  return body;
}

export async function postWithdrawal(document, staffOverrides = {}) {
  return requestAs(await createStaffMember(staffOverrides)).post(`/admin/documents/${document.id}/withdraw`);
}
