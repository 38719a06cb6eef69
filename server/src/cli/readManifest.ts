import { basename, dirname, resolve } from 'node:path';

import { normalizeTitle } from '../modules/documents/documentTitles.js';
import { parseTaxYear } from '../modules/documents/taxYears.js';
import type { RowError } from '../modules/imports/importTypes.js';
import type { InvalidCell } from '../modules/imports/parsing/cellParser.js';
import { DATE, ID, makeOptional, TEXT, type ColumnsByName } from '../modules/imports/parsing/fileFormats.js';
import { listIgnoredColumns, readLayout, type Row } from '../modules/imports/parsing/fileLayouts.js';
import { parseRecord, type ReportRowError } from '../modules/imports/parsing/parseRecord.js';
import { readRecordBatches } from '../modules/imports/parsing/readRecordBatches.js';
import { createEnumParser } from '../modules/imports/parsing/textParsers.js';
import { UnreadableFileError } from '../modules/imports/parsing/UnreadableFileError.js';

function parseTaxYearCell(text: string): string | InvalidCell {
  return parseTaxYear(text) ?? { reason: 'is not two consecutive years, such as 2025/26' };
}

const MANIFEST_COLUMNS: ColumnsByName = {
  file: TEXT,
  client_number: ID,
  category: { ...TEXT, parseCell: createEnumParser(['statement', 'advice', 'tax', 'report', 'other']) },
  title: TEXT,
  issue_date: DATE,
  portfolio_id: makeOptional(ID),
  tax_year: makeOptional({ ...TEXT, parseCell: parseTaxYearCell }),
};

/** The text fields of `POST /admin/documents`. */
export const UPLOAD_FIELDS = [
  'clientNumber',
  'category',
  'title',
  'issueDate',
  'portfolioId',
  'taxYear',
] as const;

export interface ManifestEntry {
  line: number;
  /** As the manifest has it. */
  file: string;
  absolutePath: string;
  /** An optional field that the row lacks is empty. */
  fields: Record<(typeof UPLOAD_FIELDS)[number], string>;
}

interface Manifest {
  entries: ManifestEntry[];
  ignoredColumns: string[];
  rowErrors: RowError[];
}

function createEntry(manifestPath: string, line: number, row: Row): ManifestEntry {
  const [
    file = '',
    clientNumber = '',
    category = '',
    title = '',
    issueDate = '',
    portfolioId = '',
    taxYear = '',
  ] = row.map((cell) => cell ?? '');
  return {
    line,
    file,
    // A manifest that was written on Windows has backslashes.
    absolutePath: resolve(dirname(manifestPath), file.replaceAll('\\', '/')),
    fields: { clientNumber, category, title: normalizeTitle(title), issueDate, portfolioId, taxYear },
  };
}

/** `entries` is usable only when `rowErrors` is empty. */
export async function readManifest(path: string): Promise<Manifest> {
  const manifest: Manifest = { entries: [], ignoredColumns: [], rowErrors: [] };
  const reportError: ReportRowError = (error) => manifest.rowErrors.push({ ...error, file: basename(path) });

  try {
    const layout = await readLayout(path, MANIFEST_COLUMNS);
    manifest.ignoredColumns = listIgnoredColumns(layout);
    for await (const records of readRecordBatches(path, layout.header)) {
      for (const record of records) {
        const rows = parseRecord(record, layout, reportError);
        manifest.entries.push(...rows.map((row) => createEntry(path, record.line, row)));
      }
    }
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    reportError({ line: error.line, column: error.column, value: null, message: error.message });
  }
  return manifest;
}
