import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { IMPORT_FILE_NAMES, type ImportFileName } from '../modules/imports/importTypes.js';

const DATA_FILE_PATTERN = /\.(?:csv|tsv|xlsx?)$/i;
/** Hidden files, and the lock files of an open spreadsheet. */
const HIDDEN_FILE_PATTERN = /^[.~]/;
const ECB_FILE_NAMES = ['eurofxref', 'eurofxrefhist'];

function keepLetters(text: string): string {
  return text.toLowerCase().replaceAll(/[^a-z]/g, '');
}

/** Case, separators and digits do not matter: `Cash Accounts 2027-01-07.csv` is the cash_accounts file. */
function identifyFile(fileName: string): ImportFileName | undefined {
  const letters = keepLetters(parse(fileName).name);
  if (ECB_FILE_NAMES.includes(letters)) return 'ecb_rates';
  return IMPORT_FILE_NAMES.find((file) => keepLetters(file) === letters);
}

/** Refuses a data file that it cannot identify, since leaving one out would import half of a night. */
export async function findImportFiles(directory: string): Promise<Map<ImportFileName, string>> {
  const expectedNames = IMPORT_FILE_NAMES.map((file) => `${file}.csv`).join(', ');
  const fileNames = await readdir(directory).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`${directory} is not a readable directory (${cause.code}).`, { cause });
  });
  const pathByFile = new Map<ImportFileName, string>();

  for (const fileName of fileNames.filter((name) => !HIDDEN_FILE_PATTERN.test(name)).sort()) {
    const path = join(directory, fileName);
    const file = identifyFile(fileName);
    if (!file && DATA_FILE_PATTERN.test(fileName)) {
      throw new Error(`${path} is not named like an import file (${expectedNames}). Rename or move it.`);
    }
    if (file && pathByFile.has(file)) {
      throw new Error(`${pathByFile.get(file)} and ${path} are both ${file} files. Move one of them.`);
    }
    if (file) pathByFile.set(file, path);
  }

  if (pathByFile.size === 0) throw new Error(`${directory} has no import file (${expectedNames}).`);
  return pathByFile;
}
