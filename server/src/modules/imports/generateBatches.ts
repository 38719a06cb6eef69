import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileReport } from './importTypes.js';
import { listIgnoredColumns, readFileLayout } from './parsing/fileLayouts.js';
import { parseRecord, type ReportRowError } from './parsing/parseRecord.js';
import { readRecordBatches } from './parsing/readRecordBatches.js';
import { UnreadableFileError } from './parsing/UnreadableFileError.js';
import type { RowErrorList } from './RowErrorList.js';

const BATCH_LINE_COUNT = 100_000;

export type StagedFile = Pick<FileReport, 'file' | 'rowCount' | 'ignoredColumns'> & { isReadable: boolean };

export interface Batch {
  firstLine: number;
  /** A file of rows in the text format of COPY. Batches held in memory would pile up until a full collection. */
  path: string;
}

interface CopyChunk {
  firstLine: number;
  text: string;
}

/** Parses the file at `path`, and fills in `stagedFile` and `errors` as it reads. */
export async function* generateCopyChunks(
  path: string,
  stagedFile: StagedFile,
  errors: RowErrorList,
): AsyncGenerator<CopyChunk, void> {
  const reportError: ReportRowError = (error) => errors.addError({ file: stagedFile.file, ...error });
  try {
    const layout = await readFileLayout(stagedFile.file, path);
    stagedFile.ignoredColumns = listIgnoredColumns(layout);
    for await (const records of readRecordBatches(path, layout.header)) {
      let text = '';
      for (const record of records) {
        for (const row of parseRecord(record, layout, reportError)) {
          text += `${record.line}\t${row.join('\t')}\n`;
          stagedFile.rowCount += 1;
        }
      }
      // No parsed value has a tab or a line break, which leaves the backslash to escape.
      if (records[0]) yield { firstLine: records[0].line, text: text.replaceAll('\\', '\\\\') };
    }
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    reportError({ line: error.line, column: error.column, value: null, message: error.message });
    stagedFile.isReadable = false;
  }
}

/** Writes `chunks` to files in `batchDirectory`, and yields each file once it is complete. */
export async function* generateBatches(
  chunks: AsyncGenerator<CopyChunk, void>,
  batchDirectory: string,
): AsyncGenerator<Batch> {
  let next = await chunks.next();

  async function* takeTextBefore(endLine: number): AsyncGenerator<string> {
    while (!next.done && next.value.firstLine < endLine) {
      yield next.value.text;
      next = await chunks.next();
    }
  }

  try {
    while (!next.done) {
      const { firstLine } = next.value;
      const path = join(batchDirectory, String(firstLine));
      await writeFile(path, takeTextBefore(firstLine + BATCH_LINE_COUNT));
      yield { firstLine, path };
    }
  } finally {
    await chunks.return();
  }
}
