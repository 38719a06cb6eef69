import type { ImportFileName } from '../importTypes.js';
import { DATE, FILE_FORMATS, makeOptional, RATE, type Column, type ColumnsByName } from './fileFormats.js';
import { findHeader, normaliseColumnName, type Header } from './findHeader.js';
import { UnreadableFileError } from './UnreadableFileError.js';

/** The values of a row, with null for a cell that is empty or invalid. */
export type Row = (string | null)[];

export interface LocatedColumn extends Column {
  name: string;
  /** Undefined when the file lacks this optional column. */
  cellIndex: number | undefined;
}

export interface FileLayout {
  header: Header;
  columns: LocatedColumn[];
  convertToStagedRows: (row: Row) => Row[];
}

function locateColumns(header: Header, columns: ColumnsByName): LocatedColumn[] {
  const headerNames = header.cells.map(normaliseColumnName);
  return Object.entries(columns).map(([name, { sqlType, parseCell, defaultValue }]) => {
    const index = headerNames.indexOf(normaliseColumnName(name));
    if (index !== headerNames.lastIndexOf(normaliseColumnName(name))) {
      throw new UnreadableFileError(`header has ${name} more than once`, header.line, name);
    }
    return { name, sqlType, parseCell, defaultValue, cellIndex: index === -1 ? undefined : index };
  });
}

/** The European Central Bank publishes a row per date and a column per currency, with N/A for no rate. */
async function readEcbLayout(path: string): Promise<FileLayout> {
  const header = await findHeader(path, ['Date', 'USD']);
  const currencies = header.cells
    .map((cell) => cell.trim().toUpperCase())
    .filter((name) => /^[A-Z]{3}$/.test(name));
  const rateColumns = Object.fromEntries(currencies.map((currency) => [currency, makeOptional(RATE)]));
  return {
    header,
    columns: locateColumns(header, { Date: DATE, ...rateColumns }),
    convertToStagedRows: ([date = null, ...rates]) =>
      currencies.flatMap((currency, index) => (rates[index] ? [[date, currency, rates[index]]] : [])),
  };
}

export async function readLayout(path: string, columns: ColumnsByName): Promise<FileLayout> {
  const requiredNames = Object.keys(columns).filter((name) => columns[name]?.defaultValue === undefined);
  const header = await findHeader(path, requiredNames);
  return { header, columns: locateColumns(header, columns), convertToStagedRows: (row) => [row] };
}

export function readFileLayout(file: ImportFileName, path: string): Promise<FileLayout> {
  return file === 'ecb_rates' ? readEcbLayout(path) : readLayout(path, FILE_FORMATS[file].columns);
}

export function listIgnoredColumns({ header, columns }: FileLayout): string[] {
  return header.cells.filter(
    (cell, index) => cell !== '' && !columns.some(({ cellIndex }) => cellIndex === index),
  );
}
