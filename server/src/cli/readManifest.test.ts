import { dirname, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { MANIFEST_HEADER, writeManifest } from '../../test/factories/manifestFactories.js';
import { readManifest } from './readManifest.js';

const readRows = async (...rows) => readManifest(await writeManifest([MANIFEST_HEADER, ...rows]));

describe('readManifest', () => {
  it('reads a manifest as a spreadsheet saves it', async () => {
    const path = await writeManifest([
      '\uFEFFTax pack;;;;\r',
      'Title;Client Number;Issue Date;Category;File\r',
      ';;;;\r',
      '"Nestlé ""A""\nshares";004217;29/05/2026;TAX;a.pdf\r',
    ]);

    const { entries } = await readManifest(path);

    expect(entries).toMatchObject([
      {
        line: 4,
        fields: {
          clientNumber: '004217',
          category: 'tax',
          title: 'Nestlé "A" shares',
          issueDate: '2026-05-29',
          portfolioId: '',
          taxYear: '',
        },
      },
    ]);
  });

  it("resolves a Windows path against the manifest's directory", async () => {
    const path = await writeManifest([MANIFEST_HEADER, 'may\\a.pdf,004217,tax,Certificate,2026-05-29,,']);

    const { entries } = await readManifest(path);

    expect(entries[0].absolutePath).toBe(join(dirname(path), 'may', 'a.pdf'));
  });

  it.each(['2025/26', '2025-26', '2025/2026', '2025 – 26'])('reads the tax year %s', async (taxYear) => {
    const { entries } = await readRows(`a.pdf,004217,tax,Certificate,2026-05-29,,${taxYear}`);

    expect(entries[0].fields.taxYear).toBe('2025/26');
  });

  it.each(['2026', '2025/27', '2025/2126'])('refuses the tax year %s', async (taxYear) => {
    const { rowErrors } = await readRows(`a.pdf,004217,tax,Certificate,2026-05-29,,${taxYear}`);

    expect(rowErrors).toMatchObject([{ file: 'manifest.csv', line: 2, column: 'tax_year', value: taxYear }]);
  });

  it('names a missing column', async () => {
    const { rowErrors } = await readManifest(await writeManifest(['file,client_number,category,title']));

    expect(rowErrors).toMatchObject([{ line: 1, column: 'issue_date' }]);
  });

  it('lists the columns that it ignores', async () => {
    const { ignoredColumns } = await readManifest(await writeManifest([`${MANIFEST_HEADER},banker`]));

    expect(ignoredColumns).toEqual(['banker']);
  });
});
