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

type StagedFile = Pick<FileReport, 'file' | 'rowCount' | 'ignoredColumns'> & { isReadable: boolean };

function buildStagingTableSql(file: ImportFileName): string {
  const columns = Object.entries(FILE_FORMATS[file].columns).map(([name, { sqlType }]) => `${name} ${sqlType}`);
  return `CREATE TEMPORARY TABLE staged_${file} (line integer, ${columns.join(', ')}) ON COMMIT DROP;`;
}

async function stageFile(
  transaction: Transaction,
  file: ImportFileName,
  path: string,
  reportError: ReportRowError,
): Promise<StagedFile> {
  const stagedFile: StagedFile = { file, rowCount: 0, ignoredColumns: [], isReadable: true };

  async function* generateCopyData(): AsyncGenerator<string> {
    try {
      const layout = await readFileLayout(file, path);
      stagedFile.ignoredColumns = listIgnoredColumns(layout);
      for await (const records of readRecordBatches(path, layout.header)) {
        let copyData = '';
        for (const record of records) {
          for (const row of parseRecord(record, layout, reportError)) {
            copyData += `${record.line}\t${row.join('\t')}\n`;
            stagedFile.rowCount += 1;
          }
        }
        // No parsed value has a tab or a line break, which leaves the backslash to escape.
        yield copyData.replaceAll('\\', '\\\\');
      }
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
      reportError({ line: error.line, column: error.column, value: null, message: error.message });
      stagedFile.isReadable = false;
    }
  }

  const copyStream = transaction.query(createCopyStream(`COPY staged_${file} FROM STDIN (NULL '')`));
  await pipeline(generateCopyData, copyStream);
  return stagedFile;
}

/** Streams each file into the temporary table `staged_<file>`. The table of a file that was not sent is empty. */
export async function stageFiles(
  transaction: Transaction,
  filePaths: ImportRequest['filePaths'],
  errors: RowErrorList,
): Promise<StagedFile[]> {
  await transaction.query(IMPORT_FILE_NAMES.map(buildStagingTableSql).join('\n'));
  const stagedFiles: StagedFile[] = [];
  for (const file of IMPORT_FILE_NAMES) {
    const path = filePaths[file];
    const reportError: ReportRowError = (error) => errors.addError({ file, ...error });
    if (path) stagedFiles.push(await stageFile(transaction, file, path, reportError));
  }
  await transaction.query(`ANALYZE ${IMPORT_FILE_NAMES.map((file) => `staged_${file}`).join(', ')}`);
  return stagedFiles;
}
