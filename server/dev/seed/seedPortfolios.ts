import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { subtractBusinessDays } from '../../src/calendar/businessDays.js';
import { getBankDate } from '../../src/calendar/calendarDates.js';
import type { ServerContext } from '../../src/context.js';
import { runImport } from '../../src/modules/imports/importService.js';
import { createBookingFiles } from './booking/createBookingFiles.js';
import { TEST_STAFF_NAME } from './testLogins.js';

/** Loads simulated booking files for the last business day through the real import. */
export async function seedPortfolios(context: ServerContext): Promise<void> {
  const today = getBankDate(context.clock.now());
  const businessDate = subtractBusinessDays(today, 1);
  const outputDirectory = await mkdtemp(join(tmpdir(), 'wrenfield-seed-'));
  try {
    const filePaths: Record<string, string> = {};
    for (const [name, csvText] of Object.entries(createBookingFiles(today))) {
      filePaths[name] = join(outputDirectory, `${name}.csv`);
      await writeFile(filePaths[name], csvText);
    }
    const extractedAt = new Date(`${businessDate}T18:00:00Z`);
    await runImport(context, { businessDate, extractedAt, staffName: TEST_STAFF_NAME, filePaths });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
