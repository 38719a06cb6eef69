import { createHash } from 'node:crypto';

import { executeStatement, queryRow, type Database } from '../../database/queries.js';

const CHUNK_SIZE_BYTES = 512 * 1024;

export interface StoredFile {
  fileKey: string;
  sizeBytes: number;
}

export function computeFileKey(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export async function insertFile(database: Database, fileKey: string, content: Buffer): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO document_files (file_key, content)
     VALUES ($1, $2)
     ON CONFLICT (file_key) DO NOTHING`,
    [fileKey, content],
  );
}

/** Runs one query per chunk, so that a slow download holds neither a connection nor the whole file. */
export async function* readFileChunks(database: Database, file: StoredFile): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const { chunk } = await queryRow<{ chunk: Buffer }>(
      database,
      `SELECT substring(content FROM $2::integer + 1 FOR $3::integer) AS chunk
       FROM document_files
       WHERE file_key = $1`,
      [file.fileKey, offset, CHUNK_SIZE_BYTES],
    );
    yield chunk;
  }
}
