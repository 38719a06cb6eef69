import { createReadStream } from 'node:fs';
import { buffer as readBuffer } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';

import { CSV_OPTIONS, LINE_END_PATTERN } from './readRecordBatches.js';
import { UnreadableFileError } from './UnreadableFileError.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE = 50;
const MAX_HEADER_END_BYTES = 32_768;

export interface Header {
  line: number;
  byteOffset: number;
  delimiter: string;
  cells: string[];
}

/** `Portfolio ID`, `portfolioId` and `portfolio_id` all become `portfolioid`. */
export function normaliseColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[\s_.-]/g, '');
}

/** Yields each of the first lines, split by each delimiter. */
function* listCandidates(fileStart: Buffer): Generator<Header> {
  // Latin-1 has one character per byte, so the index of a match is a byte offset.
  const lineEnds = [...fileStart.toString('latin1').matchAll(LINE_END_PATTERN)];
  const byteOffsets = [0, ...lineEnds.map((match) => match.index + match[0].length)];

  for (const [index, byteOffset] of byteOffsets.slice(0, MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const options = { ...CSV_OPTIONS, delimiter, to: 1 };
      try {
        const [cells = []] = parse(fileStart.subarray(byteOffset), options);
        yield { line: index + 1, byteOffset, delimiter, cells };
      } catch {
        // A line that is not valid CSV with this delimiter is a title, or has another delimiter.
      }
    }
  }
}

/** Finds the first line that has every one of `requiredNames`, which also settles the file's delimiter. */
export async function findHeader(path: string, requiredNames: string[]): Promise<Header> {
  const fileStart = await readBuffer(createReadStream(path, { end: MAX_HEADER_END_BYTES }));
  let closestMatch = { line: 1, missingNames: requiredNames };

  for (const candidate of listCandidates(fileStart)) {
    const names = candidate.cells.map(normaliseColumnName);
    const missingNames = requiredNames.filter((name) => !names.includes(normaliseColumnName(name)));
    if (missingNames.length === 0) return candidate;
    if (missingNames.length < closestMatch.missingNames.length) {
      closestMatch = { line: candidate.line, missingNames };
    }
  }

  const { line, missingNames } = closestMatch;
  const message =
    missingNames.length < requiredNames.length
      ? `header lacks ${missingNames.join(', ')}`
      : `file has no header with ${requiredNames.join(', ')} in its first ${MAX_HEADER_LINE} lines; ` +
        'it must be UTF-8 text delimited by comma, semicolon or tab';
  throw new UnreadableFileError(message, line, missingNames[0]);
}
