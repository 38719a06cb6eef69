import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { onTestFinished } from 'vitest';

export const MANIFEST_HEADER = 'file,client_number,category,title,issue_date,portfolio_id,tax_year';

/** Writes a manifest and its files to a temporary directory, and returns the manifest's path. */
export async function writeManifest(lines, contentByPath = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'wrenfield-manifest-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [path, content] of Object.entries({ ...contentByPath, 'manifest.csv': lines.join('\n') })) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return join(directory, 'manifest.csv');
}
