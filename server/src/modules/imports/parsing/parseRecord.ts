import type { RowError } from '../importTypes.js';
import type { InvalidCell } from './cellParser.js';
import type { FileLayout, LocatedColumn, Row } from './fileLayouts.js';
import type { CsvRecord } from './readRecordBatches.js';

/** Booking systems write 31 December 9999 for a date that never comes, such as a perpetual bond's maturity. */
const NULL_MARKER_PATTERN = /^(?:n\/a|null|-|9999-?12-?31|31\/12\/9999)$/i;

export type ReportRowError = (error: Omit<RowError, 'file'>) => void;

function readCell(text: string, column: LocatedColumn, delimiter: string): string | null | InvalidCell {
  if (text === '') return column.defaultValue === undefined ? { reason: 'is empty' } : column.defaultValue;
  // Where the default is a value, such as 0, it must not replace one that the file marks as unknown.
  if (column.defaultValue === null && NULL_MARKER_PATTERN.test(text)) return null;
  return column.parseCell(text, delimiter);
}

/** Returns the staged rows of `record`: none for the header, an empty row or a row of the wrong length. */
export function parseRecord(
  { line, cells }: CsvRecord,
  layout: FileLayout,
  reportError: ReportRowError,
): Row[] {
  const { header, columns, convertToStagedRows } = layout;
  if (line === header.line || cells.every((cell) => cell.trim() === '')) return [];

  if (cells.length !== header.cells.length) {
    const cause =
      cells.length > header.cells.length ? 'has an unquoted delimiter in a cell' : 'is incomplete';
    const message = `row ${cause}: it has ${cells.length} cells and the header has ${header.cells.length}`;
    reportError({ line, column: null, value: cells.join(header.delimiter), message });
    return [];
  }

  const row = columns.map((column) => {
    const text = column.cellIndex === undefined ? '' : (cells[column.cellIndex] ?? '').trim();
    const result = readCell(text, column, header.delimiter);
    if (result === null || typeof result === 'string') return result;
    reportError({ line, column: column.name, value: text, message: `${column.name} ${result.reason}` });
    return null;
  });
  return convertToStagedRows(row);
}
