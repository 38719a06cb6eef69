import { getBankDate } from '../../src/calendar/calendarDates.js';
import type { ServerContext } from '../../src/context.js';
import { markDocumentRead } from '../../src/modules/documents/clientDocumentService.js';
import { publishDocument } from '../../src/modules/documents/publicationService.js';
import { loadClientRecords } from './documents/clientRecords.js';
import { createContractNotes } from './documents/contractNotes.js';
import { createLetters } from './documents/letters.js';
import { renderPdf } from './documents/renderPdf.js';
import { createReports } from './documents/reports.js';
import { createStatements } from './documents/statements.js';
import { createTaxDocuments } from './documents/taxDocuments.js';

const STAFF_NAME = 'Client reporting';

/** Publishes three years of documents, drawn from the client's records. Two of them stay unread. */
export async function seedDocuments(context: ServerContext, userId: string): Promise<void> {
  const today = getBankDate(context.clock.now());
  const client = await loadClientRecords(context.pool, userId);
  const statements = createStatements(client, today);
  const contractNotes = createContractNotes(client);
  const unreadContents = [statements[0], contractNotes[0]];
  const contents = [
    ...statements,
    ...contractNotes,
    ...createTaxDocuments(client, today),
    ...createReports(client, today),
    ...createLetters(client, today),
  ];

  // Among documents of one date, the list puts the last published first.
  for (const content of contents.toReversed()) {
    const upload = {
      clientNumber: client.clientNumber,
      portfolioId: content.portfolio?.externalId ?? null,
      category: content.category,
      title: content.title,
      issueDate: content.issueDate,
      taxYear: content.taxYear ?? null,
      content: await renderPdf(content, client),
    };
    const { document } = await publishDocument(context, upload, { staffName: STAFF_NAME });
    if (!unreadContents.includes(content)) await markDocumentRead(context, userId, document.id);
  }
}
