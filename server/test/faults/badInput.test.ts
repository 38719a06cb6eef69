import { beforeEach, describe, expect, it } from 'vitest';

import { createPaymentNotice } from '../factories/paymentFactories.js';
import { createFxRates } from '../factories/portfolioFactories.js';
import { BAD_TEXTS } from './requests/badValues.js';
import { CONTRACT_OPERATIONS } from './requests/contractOperations.js';
import { createRecords, getDateFromToday } from './requests/createRecords.js';
import { listMutations } from './requests/mutations.js';
import { createValidRequest, sendOperationRequest } from './requests/validRequests.js';
import { startSharedServer } from './support/serverProcess.js';

const PAGED_OPERATIONS = CONTRACT_OPERATIONS.filter(({ inputs }) =>
  inputs.some(({ keys }) => keys[0] === 'cursor'),
);

const server = await startSharedServer();

beforeEach(async () => {
  await createFxRates({ GBP: '0.85', USD: '1.08' }, getDateFromToday(-3));
  await createPaymentNotice();
});

/** Sends every mutation of the operation's valid request, and describes those that gave a 5xx status. */
async function listServerErrors(operation) {
  const serverErrors = [];
  let records = await createRecords();
  for (const { change, mutateRequest } of listMutations(operation)) {
    const request = mutateRequest(createValidRequest(operation.operationId, records));
    const { status } = await sendOperationRequest(server, request);
    if (status >= 500) serverErrors.push(`${status} for ${JSON.stringify(change).slice(0, 150)}`);
    // After a write or a lockout, the same records would get a refusal before the next value is read.
    const hasChangedRecords = (operation.method !== 'GET' && status < 300) || status === 423;
    if (hasChangedRecords) records = await createRecords();
  }
  return serverErrors;
}

/** Returns `cursor` with each of its sort keys replaced by each bad text. */
function listBadCursors(cursor) {
  const keys = Buffer.from(cursor, 'base64url').toString().split('|');
  return keys.flatMap((_key, index) =>
    BAD_TEXTS.map((text) => Buffer.from(keys.with(index, text).join('|')).toString('base64url')),
  );
}

async function createRecordsAndImport() {
  const records = await createRecords();
  await sendOperationRequest(server, createValidRequest('createImport', records));
  return records;
}

describe.each(CONTRACT_OPERATIONS)('$operationId', (operation) => {
  it('accepts the request from which the bad ones are derived', async () => {
    const request = createValidRequest(operation.operationId, await createRecords());

    const response = await sendOperationRequest(server, request);

    expect(response.status, response.body.message).toBeLessThan(300);
  });

  it('answers no bad input with a server error', async () => {
    expect(await listServerErrors(operation)).toEqual([]);
  });
});

it.each(PAGED_OPERATIONS)(
  '$operationId answers no altered cursor with a server error',
  async ({ operationId }) => {
    await createRecordsAndImport();
    const request = createValidRequest(operationId, await createRecordsAndImport());
    const firstPage = await sendOperationRequest(server, { ...request, query: { limit: 1 } });

    const outcomes = [];
    for (const cursor of listBadCursors(firstPage.body.nextCursor)) {
      const { status } = await sendOperationRequest(server, { ...request, query: { cursor } });
      outcomes.push({ cursor, status });
    }

    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
  },
);
