import { describe, expect, it } from 'vitest';

import { CONTRACT_OPERATIONS } from './requests/contractOperations.js';
import { createRecords } from './requests/createRecords.js';
import { createValidRequest, replaceInput, sendOperationRequest } from './requests/validRequests.js';
import { startSharedServer } from './support/serverProcess.js';

/** Instruments belong to no client, so a filter by instrument is not an ID of one. */
function isClientId({ format, location, keys }) {
  return format === 'uuid' && !(location === 'query' && keys[0] === 'instrumentId');
}

const ID_INPUTS = CONTRACT_OPERATIONS.filter(({ isForStaff }) => !isForStaff).flatMap(
  ({ operationId, inputs }) =>
    inputs.filter(isClientId).map((input) => ({ ...input, operationId, name: input.keys.at(-1) })),
);

const server = await startSharedServer();

/** Sends the caller's valid request with one ID, at `input`, taken from the owner's records. */
function sendRequestWithId(input, callerRecords, ownerRecords) {
  const ownerIds = {
    ...createValidRequest(input.operationId, ownerRecords).pathParameters,
    cashAccountId: ownerRecords.account.id,
    beneficiaryId: ownerRecords.beneficiary.id,
  };
  const request = replaceInput(
    createValidRequest(input.operationId, callerRecords),
    input,
    ownerIds[input.name],
  );
  // A payment names either a saved beneficiary or a new one.
  if (input.name === 'beneficiaryId') delete request.json.beneficiary;
  return sendOperationRequest(server, request);
}

describe.each(ID_INPUTS)('$name in $location of $operationId', (input) => {
  it('is accepted from its owner', async () => {
    const records = await createRecords();

    const response = await sendRequestWithId(input, records, records);

    expect(response.status).toBeLessThan(300);
  });

  it('gives 404 to another client', async () => {
    const response = await sendRequestWithId(input, await createRecords(), await createRecords());

    expect(response.status).toBe(404);
  });
});

it("lists no transaction for a filter by another client's instrument", async () => {
  const input = {
    operationId: 'listTransactions',
    location: 'query',
    keys: ['instrumentId'],
    name: 'instrumentId',
  };

  const response = await sendRequestWithId(input, await createRecords(), await createRecords());

  expect(response.body.items).toEqual([]);
});
