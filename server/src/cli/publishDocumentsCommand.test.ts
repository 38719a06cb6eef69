import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient, createStaffMember } from '../../test/factories/accessFactories.js';
import { createDocument, createPdfContent, postWithdrawal } from '../../test/factories/documentFactories.js';
import { MANIFEST_HEADER, writeManifest } from '../../test/factories/manifestFactories.js';
import { createPortfolio } from '../../test/factories/portfolioFactories.js';
import { apiUrl, requestAs } from '../../test/testApp.js';
import { countRows } from '../../test/testDatabase.js';
import { createPublishDocumentsCommand } from './publishDocumentsCommand.js';

const content = createPdfContent();
const STATEMENT_ROW = 'a.pdf,004217,statement,December 2026 statement,2027-01-04,,';

let client;

beforeEach(async () => {
  client = await createClient({ clientNumber: '004217' });
  vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  return () => vi.restoreAllMocks();
});

/** Returns the summary line, and the message of the error that makes the command exit with 1. */
async function runPublishCommand(rows, { files = {}, flags = [], roles = ['publisher'] } = {}) {
  const path = await writeManifest([MANIFEST_HEADER, ...rows], { 'a.pdf': content, ...files });
  const { token } = await createStaffMember({ roles });
  const errorMessage = await createPublishDocumentsCommand()
    .parseAsync([path, '--url', apiUrl, '--token', token, ...flags], { from: 'user' })
    .then(
      () => null,
      (error) => error.message,
    );
  return { summary: console.log.mock.lastCall?.[0], errorMessage };
}

describe('admin publish-documents', () => {
  it('publishes a row with all its details', async () => {
    await createPortfolio(client, { externalId: 'P-1001' });

    await runPublishCommand(['a.pdf,004217,tax,Certificate,29/05/2026,P-1001,2025/26']);

    const { body } = await requestAs(await createStaffMember()).get('/admin/documents');
    expect(body.items).toMatchObject([
      {
        clientNumber: '004217',
        category: 'tax',
        title: 'Certificate',
        issueDate: '2026-05-29',
        portfolioId: 'P-1001',
        taxYear: '2025/26',
      },
    ]);
  });

  it('publishes nothing new when it runs again', async () => {
    await runPublishCommand([STATEMENT_ROW]);

    const result = await runPublishCommand([STATEMENT_ROW]);

    expect(result).toEqual({ summary: '0 published, 1 already published, 0 failed', errorMessage: null });
  });

  it('continues after a row fails', async () => {
    const { summary } = await runPublishCommand([
      'missing.pdf,004217,other,Letter,2027-01-04,,',
      STATEMENT_ROW,
    ]);

    expect(summary).toBe('1 published, 0 already published, 1 failed');
  });

  it.each([
    ['a missing file', {}, 'does not exist'],
    ['a directory', { 'b.pdf/c.pdf': content }, 'is not a file'],
    ['a file that is not a PDF', { 'b.pdf': 'text' }, 'file is not a PDF'],
    ['a file over 20 MB', { 'b.pdf': Buffer.alloc(20 * 1024 * 1024 + 1) }, 'the limit is 20971520'],
  ])('lists the line and cause of %s', async (_description, files, expectedCause) => {
    const { errorMessage } = await runPublishCommand(['b.pdf,004217,other,Letter,2027-01-04,,'], { files });

    expect(errorMessage).toMatch(new RegExp(`line 2, b.pdf: .*${expectedCause}`));
  });

  it('mentions leading zeros for an unknown client', async () => {
    const { errorMessage } = await runPublishCommand(['a.pdf,4217,other,Letter,2027-01-04,,']);

    expect(errorMessage).toContain(
      'clientNumber=4217 matches no client; check that it has its leading zeros',
    );
  });

  it('reports a changed title as a failure', async () => {
    await createDocument(client, { content, title: 'Wrong title' });

    const { errorMessage } = await runPublishCommand([STATEMENT_ROW]);

    expect(errorMessage).toContain('already published with title=Wrong title');
  });

  it('does not undo a withdrawal', async () => {
    await postWithdrawal(await createDocument(client, { content }));

    const { summary } = await runPublishCommand([STATEMENT_ROW]);

    expect(summary).toBe('0 published, 0 already published, 1 failed');
  });

  it('publishes a withdrawn file with --republish', async () => {
    await postWithdrawal(await createDocument(client, { content }));

    const { summary } = await runPublishCommand([STATEMENT_ROW], { flags: ['--republish'] });

    expect(summary).toBe('1 published, 0 already published, 0 failed');
  });

  it('publishes nothing when any row cannot be read', async () => {
    await runPublishCommand([STATEMENT_ROW, 'a.pdf,004217,other,Letter,12/31/2026,,']);

    expect(await countRows('documents')).toBe(0);
  });

  it('stops when the token lacks the publisher role', async () => {
    const { errorMessage } = await runPublishCommand([STATEMENT_ROW], { roles: ['support'] });

    expect(errorMessage).toMatch(/^Stopped at line 2.*role=publisher/);
  });

  it('refuses a manifest without rows', async () => {
    const { errorMessage } = await runPublishCommand([]);

    expect(errorMessage).toContain('has a header and no rows');
  });
});
