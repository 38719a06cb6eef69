import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createStaffMember } from '../factories/accessFactories.js';
import { createRecords } from './requests/createRecords.js';
import { createValidRequest, sendOperationRequest } from './requests/validRequests.js';
import { encodePartHeader, MULTIPART_TYPE, sendRequest } from './support/sendRequest.js';
import { startSharedServer } from './support/serverProcess.js';
import { waitUntil } from './support/waitUntil.js';

const MEGABYTE = 1024 * 1024;
const POLL_OPTIONS = { timeout: 60_000 };

const server = await startSharedServer();

const listTemporaryPaths = () => readdir(server.temporaryDirectory, { recursive: true });

function waitUntilUploadsRemoved() {
  return waitUntil(async () => (await readdir(server.temporaryDirectory)).length === 0);
}

/** Sends a file of each size to an operation with a limit of 20 MB, and never ends the request. */
async function startUpload(fileSizesBytes, headers = {}) {
  const { token } = await createStaffMember();
  const upload = createHttpRequest(`${server.url}/admin/documents`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': MULTIPART_TYPE, ...headers },
  });
  // Destroying an unanswered request is an 'error' event.
  upload.on('error', () => {});
  onTestFinished(() => void upload.destroy());
  for (const [index, sizeBytes] of fileSizesBytes.entries()) {
    upload.write(encodePartHeader(`file${index}`, 'statement.pdf'));
    upload.write(Buffer.alloc(sizeBytes));
  }
  return upload;
}

async function waitForStatus(upload) {
  const [response] = await once(upload, 'response');
  return response.statusCode;
}

async function abortUploadInProgress() {
  await waitUntilUploadsRemoved();
  const upload = await startUpload([MEGABYTE]);
  // The upload's directory and its file
  await waitUntil(async () => (await listTemporaryPaths()).length === 2);
  upload.destroy();
}

describe('answers 413 before the request ends', () => {
  it('when Content-Length exceeds the limit', async () => {
    const upload = await startUpload([1], { 'content-length': 21 * MEGABYTE });

    expect(await waitForStatus(upload)).toBe(413);
  });

  it('when a chunked file exceeds the limit', async () => {
    const upload = await startUpload([21 * MEGABYTE]);

    expect(await waitForStatus(upload)).toBe(413);
  });

  it('when several chunked files exceed the limit together', async () => {
    const upload = await startUpload([7 * MEGABYTE, 7 * MEGABYTE, 7 * MEGABYTE]);

    expect(await waitForStatus(upload)).toBe(413);
  });
});

describe('removes the temporary files', () => {
  it.each(['publishDocument', 'createImport'])('after %s', async (operationId) => {
    await sendOperationRequest(server, createValidRequest(operationId, await createRecords()));

    await expect.poll(listTemporaryPaths, POLL_OPTIONS).toEqual([]);
  });

  it('of an invalid upload', async () => {
    const request = createValidRequest('publishDocument', await createRecords());

    await sendOperationRequest(server, { ...request, fields: {} });

    await expect.poll(listTemporaryPaths, POLL_OPTIONS).toEqual([]);
  });

  it('of an oversized upload', async () => {
    await waitForStatus(await startUpload([11 * MEGABYTE, 11 * MEGABYTE]));

    await expect.poll(listTemporaryPaths, POLL_OPTIONS).toEqual([]);
  });

  it('of an aborted upload', async () => {
    await abortUploadInProgress();

    await expect.poll(listTemporaryPaths, POLL_OPTIONS).toEqual([]);
  });
});

it('keeps serving after an aborted upload', async () => {
  await abortUploadInProgress();
  await waitUntilUploadsRemoved();

  const response = await sendRequest(server, { path: '/health' });

  expect(response.status).toBe(204);
});
