import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { importFiles, postImport, readColumn } from '../../../test/factories/importFactories.js';
import { FILE_FORMATS } from './parsing/fileFormats.js';

const HEADER = 'instrument_id,name,asset_class,currency';
const ROW = 'I1,Société,equity,EUR';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const BAD_ROW = 'I9,Alder,bond,GBP';

const readInstruments = () =>
  readColumn('instruments', `concat_ws(',', external_id, name, asset_class, currency)`);
const readRates = () => readColumn('fx_rates', `concat_ws(' ', date, currency, per_eur)`);
const buildRows = (rowCount) =>
  Array.from({ length: rowCount }, (_value, index) => `N${index},"Société",equity,EUR\r\n`).join('');

describe('reading a file', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['a byte-order mark before a quote', `\uFEFF"instrument_id",name,asset_class,currency\n${ROW}`],
    ['CRLF line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line ends', `${HEADER}\n${ROW}\r\n`],
    ['no final line end', CLEAN_FILE.trim()],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', 'instrument_id\tisin\tname\tasset_class\tcurrency\nI1\t\t"Société"\tequity\tEUR'],
    ['spaces around cells', `${HEADER}\n I1 , "Société" , equity , EUR \n`],
    [
      'headers in another case, spacing and order',
      'CURRENCY, Asset Class ,Name,instrumentId\nEUR,equity,Société,I1',
    ],
    ['extra columns', `desk,${HEADER},,\nLondon,${ROW},,\n`],
    ['empty rows', `\n${HEADER}\n\n,,,\n${ROW}\n \n`],
    ['a title above the header', `Société "A" list; 4 January, London\n\n${CLEAN_FILE}`],
    ['enum values in another case', `${HEADER}\nI1,Société,EQUITY,eur`],
    ['a row written twice', `${CLEAN_FILE}${ROW}`],
  ])('gives the clean result with %s', async (_description, instruments) => {
    await importFiles({ instruments });

    expect(await readInstruments()).toEqual([ROW]);
  });

  it.each([
    ['a title', `Instruments\n\n${HEADER}\n${BAD_ROW}`, 4],
    ['empty rows', `${HEADER}\r\n\r\n,,,\r\n${BAD_ROW}`, 4],
    ['quoted line breaks', `${HEADER}\r\nI1,"Alder\r\nWater\nplc",equity,GBP\r\n${BAD_ROW}`, 5],
    ['many chunks', `${HEADER}\r\n${buildRows(5_000)}${BAD_ROW}`, 5_002],
  ])('gives the true line of an error after %s', async (_description, instruments, expectedLine) => {
    const { body } = await postImport({ instruments });

    expect(body.rowErrors).toMatchObject([{ line: expectedLine, column: 'asset_class' }]);
  });

  it.each([
    ['no content', '', 1, 'no header'],
    ['a missing column', 'Title\ninstrument_id,name,currency\n', 2, 'header lacks asset_class'],
    ['a repeated column', `${HEADER},Name\n`, 1, 'more than once'],
    ['an unquoted delimiter', `${HEADER},isin\nI1,Alder, plc,equity,GBP,`, 2, 'unquoted delimiter'],
    ['a truncated row', `${CLEAN_FILE}I2,Alder,equ`, 3, 'incomplete'],
    ['an unclosed quote', `${CLEAN_FILE}I2,"Alder,equity,GBP\n${ROW}\n`, 3, 'quote'],
    [
      'a misplaced quote',
      `${HEADER}\n${buildRows(500)}I2,"Al"der,equity,GBP\n${buildRows(500)}`,
      502,
      'quote',
    ],
    ['an overlong row', `${CLEAN_FILE}${'x'.repeat(200_000)}`, 3, 'longer than'],
    ['Windows-1252 text', Buffer.from(CLEAN_FILE, 'latin1'), 2, 'UTF-8'],
    ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le'), 1, 'UTF-8'],
    [
      'two different rows for one ID',
      `${CLEAN_FILE}I1,Alder,equity,GBP`,
      3,
      'line 2 has the same instrument_id',
    ],
  ])('refuses a file with %s', async (_description, instruments, line, expectedCause) => {
    const { body } = await postImport({ instruments });

    expect(body.rowErrors).toMatchObject([{ line, message: expect.stringContaining(expectedCause) }]);
  });

  it('keeps text that means something to SQL or COPY', async () => {
    await importFiles({ instruments: [{ name: `\\N \\. '); DROP TABLE users; --` }] });

    expect(await readColumn('instruments', 'name')).toEqual([`\\N \\. '); DROP TABLE users; --`]);
  });

  it.each(['N/A', 'NULL', '-', '9999-12-31', '99991231', '31/12/9999'])(
    'reads a maturity_date of %s as no date',
    async (text) => {
      await importFiles({ instruments: [{ maturity_date: text }] });

      expect(await readColumn('instruments', 'maturity_date')).toEqual([null]);
    },
  );

  it('reports the columns that it ignored', async () => {
    const { files } = await importFiles({ instruments: [{ price_unti: 'pence' }] });

    expect(files[0].ignoredColumns).toEqual(['price_unti']);
  });

  it.each(Object.keys(FILE_FORMATS))('answers generated cells in %s with row errors', async (file) => {
    const names = file === 'ecb_rates' ? ['Date', 'USD'] : Object.keys(FILE_FORMATS[file].columns);
    const cells = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'019-/.,eE\\\t\n\0') }),
      fc.constantFrom('2026-02-30', '1e999', 'NaN', 'GBP', '2027-01-04', `x${'😀'.repeat(300)}`),
    );
    const rows = fc.sample(fc.tuple(...names.map(() => cells)), { seed: 20270108, numRuns: 500 });
    const lines = [names, ...rows].map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`));

    const { body } = await postImport({ [file]: lines.join('\n') });

    expect(body.code).toBe('import_rejected');
  });
});

describe('ecb_rates', () => {
  it('reads the daily layout', async () => {
    await importFiles({ ecb_rates: 'Date, USD, GBP, \n4 January 2027, 1.08, 0.85000, \n' });

    expect(await readRates()).toEqual(['2027-01-04 GBP 0.85000', '2027-01-04 USD 1.08']);
  });

  it('reads the history layout, where N/A is no rate', async () => {
    await importFiles({ ecb_rates: 'Date,USD,BGN,\n2027-01-04,1.08,N/A,\n2024-03-28,1.07,1.95,\n' });

    expect(await readRates()).toEqual(['2024-03-28 BGN 1.95', '2024-03-28 USD 1.07', '2027-01-04 USD 1.08']);
  });
});
