import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { from as createCopyStream } from 'pg-copy-streams';

import type { Transaction } from '../../database/runInTransaction.js';
import { IMPORT_FILE_NAMES, type FileReport, type ImportFileName, type ImportRequest } from './importTypes.js';
import { FILE_FORMATS } from './parsing/fileFormats.js';
import { listIgnoredColumns, readFileLayout } from './parsing/fileLayouts.js';
import { parseRecord, type ReportRowError } from './parsing/parseRecord.js';
import { readRecordBatches } from './parsing/readRecordBatches.js';
import { UnreadableFileError } from './parsing/UnreadableFileError.js';
import type { RowErrorList } from './RowErrorList.js';

/** About 4 MB of a file. */
const BATCH_CHUNK_COUNT = 500;

type StagedFile = Pick<FileReport, 'file' | 'rowCount' | 'ignoredColumns'> & { isReadable: boolean };

/** Called once the rows from `firstLine` on are in the file's staging table. */
type BatchListener = (file: ImportFileName, firstLine: number) => Promise<void>;

interface Batch {
  firstLine: number;
  /** Rows in the text format of COPY. */
  chunks: Buffer[];
}

function buildStagingTableSql(file: ImportFileName): string {
  const columns = Object.entries(FILE_FORMATS[file].columns).map(([name, { sqlType }]) => `${name} ${sqlType}`);
  return `CREATE TEMPORARY TABLE staged_${file} (line integer, ${columns.join(', ')}) ON COMMIT DROP;`;
}

/** Fills in `stagedFile` and `errors` as it reads. */
async function* generateBatches(path: string, stagedFile: StagedFile, errors: RowErrorList): AsyncGenerator<Batch> {
  const reportError: ReportRowError = (error) => errors.addError({ file: stagedFile.file, ...error });
  let batch: Batch = { firstLine: 1, chunks: [] };
  try {
    const layout = await readFileLayout(stagedFile.file, path);
    stagedFile.ignoredColumns = listIgnoredColumns(layout);
    for await (const records of readRecordBatches(path, layout.header)) {
      let copyText = '';
      for (const record of records) {
        for (const row of parseRecord(record, layout, reportError)) {
          copyText += `${record.line}\t${row.join('\t')}\n`;
          stagedFile.rowCount += 1;
        }
      }
      // No parsed value has a tab or a line break, which leaves the backslash to escape.
      batch.chunks.push(Buffer.from(copyText.replaceAll('\\', '\\\\')));

      const lastRecord = records.at(-1);
      if (lastRecord && batch.chunks.length >= BATCH_CHUNK_COUNT) {
        yield batch;
        batch = { firstLine: lastRecord.line + 1, chunks: [] };
      }
    }
    yield batch;
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    reportError({ line: error.line, column: error.column, value: null, message: error.message });
    stagedFile.isReadable = false;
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
    if (!path) continue;

    const stagedFile: StagedFile = { file, rowCount: 0, ignoredColumns: [], isReadable: true };
    // The stream reads ahead, so the next batch is parsed while PostgreSQL works on this one.
    const batches: AsyncIterable<Batch> = Readable.from(generateBatches(path, stagedFile, errors), { highWaterMark: 1 });
    for await (const { firstLine, chunks } of batches) {
      await pipeline(chunks, transaction.query(createCopyStream(`COPY staged_${file} FROM STDIN (NULL '')`)));
      await onBatchStaged(file, firstLine);
    }
    stagedFiles.push(stagedFile);
  }
  await transaction.query(`ANALYZE ${IMPORT_FILE_NAMES.map((file) => `staged_${file}`).join(', ')}`);
  return stagedFiles;
}
