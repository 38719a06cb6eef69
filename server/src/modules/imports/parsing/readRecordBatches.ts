import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';

import { CsvError, parse, type Options } from 'csv-parse';

import { UnreadableFileError } from './UnreadableFileError.js';

/** About a millisecond of parsing, after which the event loop serves other requests. */
const CHUNK_SIZE_BYTES = 8_192;
const MAX_RECORD_LENGTH = 100_000;

export const LINE_END_PATTERN = /\r\n|\n|\r/g;

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  // Also removes a byte-order mark.
  trim: true,
  relax_column_count: true,
  max_record_size: MAX_RECORD_LENGTH,
} satisfies Options;

export interface CsvRecord {
  /** The line of the file on which the record starts. */
  line: number;
  cells: string[];
}

interface StartPosition {
  line: number;
  byteOffset: number;
  delimiter: string;
}

/** csv-parse's own count takes a quoted CRLF for two lines. */
function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes('\n') || cell.includes('\r')) lineCount += cell.split(LINE_END_PATTERN).length - 1;
  }
  return lineCount;
}

function describeSyntaxError(error: Error): string {
  return error instanceof CsvError && error.code === 'CSV_MAX_RECORD_SIZE'
    ? `row is longer than ${MAX_RECORD_LENGTH} characters, or has an unclosed quote`
    : 'row has an unclosed or misplaced quote; enclose the whole cell in quotes and double each quote inside it';
}

/** Yields the records of each chunk together, since a promise per record would cost more than parsing it. */
export async function* readRecordBatches(path: string, start: StartPosition): AsyncGenerator<CsvRecord[]> {
  const parser = parse({ ...CSV_OPTIONS, delimiter: start.delimiter });
  const parsingEnd = Promise.allSettled([finished(parser, { readable: false })]);
  let line = start.line;

  function takeParsedRecords(): CsvRecord[] {
    const records: CsvRecord[] = [];
    while (parser.readableLength > 0) {
      const cells = parser.read() as string[];
      records.push({ line, cells });
      line += countLines(cells);
    }
    return records;
  }

  for await (const chunk of createReadStream(path, {
    start: start.byteOffset,
    highWaterMark: CHUNK_SIZE_BYTES,
  })) {
    parser.write(chunk);
    yield takeParsedRecords();
    if (parser.errored) break;
  }
  parser.end();
  await parsingEnd;
  yield takeParsedRecords();
  if (parser.errored) throw new UnreadableFileError(describeSyntaxError(parser.errored), line);
}
