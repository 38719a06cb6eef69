import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createSignedInClient, createStaffMember } from '../../test/factories/accessFactories.js';
import { apiUrl, requestAs } from '../../test/testApp.js';
import { countRows } from '../../test/testDatabase.js';
import { createImportCommand } from './importCommand.js';

const SAMPLES_DIRECTORY = fileURLToPath(new URL('../../../docs/samples', import.meta.url));
const RATES_CSV = 'date,currency,per_eur,source\n2027-01-04,GBP,0.85,ECB\n';

beforeEach(() => {
  vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  return () => vi.restoreAllMocks();
});

async function createDirectory(contentByName) {
  const directory = await mkdtemp(join(tmpdir(), 'wrenfield-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentByName))
    await writeFile(join(directory, name), content);
  return directory;
}

async function runImportCommand(directory, { businessDate = '2027-01-04', flags = [] } = {}) {
  const { token } = await createStaffMember();
  const dates = ['--business-date', businessDate, '--extracted-at', `${businessDate}T18:00:00Z`];
  await createImportCommand().parseAsync([directory, ...dates, '--url', apiUrl, '--token', token, ...flags], {
    from: 'user',
  });
  return console.log.mock.lastCall[0];
}

describe('admin import', () => {
  it('prints the report', async () => {
    const directory = await createDirectory({ 'fx_rates.csv': RATES_CSV });

    const output = await runImportCommand(directory, { flags: ['--dry-run'] });

    expect(output.split('\n')).toEqual([
      'Dry run for 2027-01-04. Nothing was imported.',
      '',
      'File      Rows  Added  Changed  Removed',
      'fx_rates     1      1        0        0',
      '',
      'Ignored columns of fx_rates: source',
    ]);
  });

  it('identifies files by the letters of their names', async () => {
    const directory = await createDirectory({
      'FX Rates 2027-01-04.CSV': RATES_CSV,
      'eurofxref-hist.csv': 'Date,USD,\n2027-01-04,1.08,\n',
      '~$fx_rates.csv': '',
      'notes.txt': '',
    });

    await runImportCommand(directory);

    expect(await countRows('fx_rates')).toBe(2);
  });

  it.each([
    [
      'a bad row',
      { 'fx_rates.csv': `${RATES_CSV}2027-01-04,USD,0,ECB` },
      'fx_rates, line 3, "0": per_eur must be',
    ],
    ['a misspelt file name', { 'fx_rates.csv': RATES_CSV, 'postions.csv': '' }, 'postions.csv is not named'],
    ['two files of one kind', { 'positions.csv': '', 'positions (1).csv': '' }, 'are both positions files'],
    ['no files', {}, 'has no import file'],
  ])('fails on a directory with %s', async (_description, contentByName, expectedMessage) => {
    const directory = await createDirectory(contentByName);

    await expect(runImportCommand(directory)).rejects.toThrow(expectedMessage);
  });
});

describe('docs/samples', () => {
  it('imports in order, to the total that the manual gives', async () => {
    const client = await createSignedInClient({ clientNumber: '004217' });

    for (const name of ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-07-corrected']) {
      await runImportCommand(join(SAMPLES_DIRECTORY, name), { businessDate: name.slice(0, 10) });
    }

    // £92,000 + £196,130 + £34,750 + ($54,000 + $10,800) × 0.85 ÷ 1.08
    const { body } = await requestAs(client).get('/dashboard');
    expect(body.totalValue).toBe('373880.00');
  });
});
