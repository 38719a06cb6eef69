import { createHash, randomBytes } from 'node:crypto';

import { addCalendarDays, getBankDate } from '../../../src/calendar/calendarDates.js';
import { createClient, createSession, createStaffMember } from '../../factories/accessFactories.js';
import { createBeneficiary, createPayment } from '../../factories/paymentFactories.js';
import {
  createCashAccount,
  createInvestor,
  createPosition,
  createSnapshots,
  createTransaction,
} from '../../factories/portfolioFactories.js';
import { insertRow } from '../../testDatabase.js';

export function getDateFromToday(dayCount) {
  return addCalendarDays(getBankDate(new Date()), dayCount);
}

export function createPdfText() {
  return `%PDF-1.7\n${randomBytes(100).toString('latin1')}\n%%EOF\n`;
}

async function createStoredDocument(client) {
  const text = createPdfText();
  const content = Buffer.from(text);
  const fileKey = createHash('sha256').update(content).digest('hex');
  await insertRow('document_files', { fileKey, content });
  const document = await insertRow('documents', {
    userId: client.id,
    category: 'statement',
    title: 'Monthly statement',
    issueDate: getDateFromToday(-1),
    fileKey,
    sizeBytes: content.length,
    publishedAt: new Date(),
    publishedBy: 'Priya Shah',
  });
  return { ...document, text };
}

/** Creates a staff member, and a signed-in client with a record of every kind that an operation can name. */
export async function createRecords() {
  const { client, portfolio } = await createInvestor();
  const account = await createCashAccount(portfolio, {
    businessDate: getDateFromToday(-2),
    extractedAt: getDateFromToday(-2),
  });
  const position = await createPosition(portfolio, { instrument: { maturityDate: getDateFromToday(20) } });
  await createTransaction(portfolio);
  await createTransaction(portfolio, { instrumentId: position.instrumentId });
  await createSnapshots(portfolio, { [getDateFromToday(-3)]: '14000', [getDateFromToday(-2)]: '15000' });
  const createPaymentWithStatus = (status) =>
    createPayment({ client, account }, { status, executionDate: getDateFromToday(5) });

  return {
    client,
    portfolio,
    account,
    position,
    staffMember: await createStaffMember(),
    clientAtPinEntry: await createSession(client, { state: 'pin_required' }),
    invitedClient: await createClient({ status: 'tempCredential', passwordHash: null, pinHash: null }),
    beneficiary: await createBeneficiary(client),
    document: await createStoredDocument(client),
    draft: await createPaymentWithStatus('draft'),
    submittedPayment: await createPaymentWithStatus('submitted'),
    queuedPayment: await createPaymentWithStatus('pending_approval'),
    executedPayment: await createPaymentWithStatus('executed'),
  };
}
