import { openAsBlob } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';

import type { Schemas } from '../http/apiTypes.js';
import { OPERATIONS } from '../http/contract.js';
import { AdminApiError, requestAdminApi, type AdminApiOptions } from './adminApi.js';
import { UPLOAD_FIELDS, type ManifestEntry } from './readManifest.js';

const MAX_FILE_BYTES = OPERATIONS.find(
  ({ operationId }) => operationId === 'publishDocument',
)?.maxUploadBytes;

/** Any other refusal, such as an expired token, would be the same for every remaining entry. */
const ENTRY_REFUSAL_STATUSES = [409, 413, 422];

export interface PublishOptions extends AdminApiOptions {
  republish?: true;
}

export type EntryResult = { status: 'published' | 'unchanged' } | { status: 'failed'; reason: string };

async function findFileError(path: string): Promise<string | undefined> {
  try {
    await access(path, constants.R_OK);
    const stats = await stat(path);
    if (!stats.isFile()) return `${path} is not a file`;
    if (MAX_FILE_BYTES && stats.size > MAX_FILE_BYTES) {
      return `file has ${stats.size} bytes, and the limit is ${MAX_FILE_BYTES}`;
    }
    return undefined;
  } catch {
    return `${path} does not exist or is not readable`;
  }
}

async function uploadEntry(
  { absolutePath, fields }: ManifestEntry,
  options: PublishOptions,
): Promise<EntryResult> {
  const formData = new FormData();
  for (const field of UPLOAD_FIELDS) formData.set(field, fields[field]);
  formData.set('republish', String(options.republish ?? false));
  formData.set('file', await openAsBlob(absolutePath));

  const { status, body: document } = await requestAdminApi<Schemas['StaffDocument']>(
    options,
    '/admin/documents',
    {
      method: 'POST',
      body: formData,
    },
  );
  if (status === 201) return { status: 'published' };

  const changedField = UPLOAD_FIELDS.find((field) => (document[field] ?? '') !== fields[field]);
  if (!changedField) return { status: 'unchanged' };
  return {
    status: 'failed',
    reason: `file is already published with ${changedField}=${document[changedField]}; to correct it, withdraw document ${document.id} and use --republish`,
  };
}

/** Resolves with a failure that concerns only `entry`, and rejects with one that must stop the run. */
export async function publishManifestEntry(
  entry: ManifestEntry,
  options: PublishOptions,
): Promise<EntryResult> {
  const fileError = await findFileError(entry.absolutePath);
  if (fileError) return { status: 'failed', reason: fileError };

  try {
    return await uploadEntry(entry, options);
  } catch (error) {
    if (!(error instanceof AdminApiError) || !ENTRY_REFUSAL_STATUSES.includes(error.status)) throw error;
    return { status: 'failed', reason: error.body.message };
  }
}
