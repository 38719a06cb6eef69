import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { from as createCopyStream } from 'pg-copy-streams';

import type { Transaction } from '../../database/runInTransaction.js';
import { generateBatches, generateCopyChunks, type Batch, type StagedFile } from './generateBatches.js';
import { IMPORT_FILE_NAMES, type ImportFileName, type ImportRequest } from './importTypes.js';
import { FILE_FORMATS } from './parsing/fileFormats.js';
import type { RowErrorList } from './RowErrorList.js';

/** Called once the rows from `firstLine` on are in the file's staging table. */
type BatchListener = (file: ImportFileName, firstLine: number) => Promise<void>;

function buildStagingTableSql(file: ImportFileName): string {
  const columns = Object.entries(FILE_FORMATS[file].columns).map(
    ([name, { sqlType }]) => `${name} ${sqlType}`,
  );
  return `CREATE TEMPORARY TABLE staged_${file} (line integer, ${columns.join(', ')}) ON COMMIT DROP;`;
}

async function stageFile(
  transaction: Transaction,
  source: { file: ImportFileName; path: string },
  errors: RowErrorList,
  onBatchStaged: BatchListener,
): Promise<StagedFile> {
  const { file, path } = source;
  const stagedFile: StagedFile = { file, rowCount: 0, ignoredColumns: [], isReadable: true };
  const batchDirectory = await mkdtemp(join(tmpdir(), 'wrenfield-import-'));
  try {
    const chunks = generateCopyChunks(path, stagedFile, errors);
    // The stream reads ahead, so later batches are parsed while PostgreSQL works on this one.
    const batches: AsyncIterable<Batch> = Readable.from(generateBatches(chunks, batchDirectory));
    for await (const batch of batches) {
      const copyStream = transaction.query(createCopyStream(`COPY staged_${file} FROM STDIN (NULL '')`));
      await pipeline(createReadStream(batch.path), copyStream);
      await onBatchStaged(file, batch.firstLine);
    }
    return stagedFile;
  } finally {
    await rm(batchDirectory, { recursive: true, force: true, maxRetries: 5 });
  }
}

/** Streams each file into the temporary table `staged_<file>`. The table of a file that was not sent is empty. */
export async function stageFiles(
  transaction: Transaction,
  filePaths: ImportRequest['filePaths'],
  errors: RowErrorList,
  onBatchStaged: BatchListener,
): Promise<StagedFile[]> {
  await transaction.query(IMPORT_FILE_NAMES.map(buildStagingTableSql).join('\n'));
  const stagedFiles: StagedFile[] = [];
  for (const file of IMPORT_FILE_NAMES) {
    const path = filePaths[file];
    if (path) stagedFiles.push(await stageFile(transaction, { file, path }, errors, onBatchStaged));
  }
  await transaction.query(`ANALYZE ${IMPORT_FILE_NAMES.map((file) => `staged_${file}`).join(', ')}`);
  return stagedFiles;
}
