import { Command } from 'commander';
import pMap from 'p-map';

import { addAdminApiOptions } from './adminApi.js';
import { createProgressBar } from './createProgressBar.js';
import { formatRowErrors } from './formatImportReport.js';
import { publishManifestEntry, type EntryResult, type PublishOptions } from './publishManifestEntry.js';
import { readManifest, type ManifestEntry } from './readManifest.js';
import { resolvePathArgument } from './resolvePathArgument.js';

/** Leaves most of a server's database connections to clients. */
const CONCURRENT_UPLOAD_COUNT = 4;
const MAX_LISTED_ERROR_COUNT = 100;

type EntryReport = ManifestEntry & EntryResult;

async function readValidEntries(manifestPath: string): Promise<ManifestEntry[]> {
  const { entries, ignoredColumns, rowErrors } = await readManifest(resolvePathArgument(manifestPath));
  // One invalid row puts the others in doubt: a month-first 12/31 suggests that 01/04 was misread too.
  if (rowErrors.length > 0) {
    const errorList = formatRowErrors(rowErrors.slice(0, MAX_LISTED_ERROR_COUNT), rowErrors.length);
    throw new Error(`Nothing was published. Errors (${rowErrors.length}):\n${errorList}`);
  }
  if (entries.length === 0) throw new Error(`${manifestPath} has a header and no rows.`);
  if (ignoredColumns.length > 0) console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);
  return entries;
}

async function publishWithProgress(
  entries: ManifestEntry[],
  options: PublishOptions,
): Promise<EntryReport[]> {
  const progressBar = createProgressBar('Publishing {bar} {value}/{total}  {eta_formatted} remaining');

  async function publishEntry(entry: ManifestEntry): Promise<EntryReport> {
    const result = await publishManifestEntry(entry, options).catch((cause: Error) => {
      throw new Error(
        `Stopped at line ${entry.line}; it is safe to run the command again. ${cause.message}`,
        { cause },
      );
    });
    progressBar.increment();
    return { ...entry, ...result };
  }

  progressBar.start(entries.length, 0);
  try {
    return await pMap(entries, publishEntry, { concurrency: CONCURRENT_UPLOAD_COUNT });
  } finally {
    progressBar.stop();
  }
}

async function handlePublishDocuments(manifestPath: string, options: PublishOptions): Promise<void> {
  const reports = await publishWithProgress(await readValidEntries(manifestPath), options);
  const countReports = (status: EntryResult['status']): number =>
    reports.filter((report) => report.status === status).length;
  console.log(
    `${countReports('published')} published, ${countReports('unchanged')} already published, ${countReports('failed')} failed`,
  );

  const failureLines = reports
    .filter((report) => report.status === 'failed')
    .map(({ line, file, reason }) => `  line ${line}, ${file}: ${reason}`);
  if (failureLines.length > 0) throw new Error(`Failures:\n${failureLines.join('\n')}`);
}

export function createPublishDocumentsCommand(): Command {
  const command = new Command('publish-documents')
    .description('publish the PDFs that a manifest lists; safe to run again (needs the role publisher)')
    .argument(
      '<manifest>',
      'a CSV file with file, client_number, category, title, issue_date, and optionally portfolio_id and tax_year',
    )
    .option('--republish', 'also publish files that were withdrawn from their client');
  return addAdminApiOptions(command).action(handlePublishDocuments);
}
