import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';

import { Command, InvalidArgumentError } from 'commander';
import { Agent } from 'undici';

import { OPERATIONS } from '../http/contract.js';
import { isTimestamp } from '../http/formats.js';
import type { ImportReport } from '../modules/imports/importTypes.js';
import { parseDate } from '../modules/imports/parsing/parseDate.js';
import { addAdminApiOptions, AdminApiError, requestAdminApi, type AdminApiOptions } from './adminApi.js';
import { createProgressBar } from './createProgressBar.js';
import { findImportFiles } from './findImportFiles.js';
import { formatImportReport, formatRowErrors } from './formatImportReport.js';
import { resolvePathArgument } from './resolvePathArgument.js';

const MAX_UPLOAD_BYTES = OPERATIONS.find(({ operationId }) => operationId === 'createImport')?.maxUploadBytes;
const RESPONSE_TIMEOUT_MS = 3_600_000;

interface ImportOptions extends AdminApiOptions {
  businessDate: string;
  extractedAt: string;
  dryRun?: true;
  force?: true;
}

interface ImportForm {
  formData: FormData;
  sizeBytes: number;
}

function parseBusinessDate(text: string): string {
  const date = parseDate(text);
  if (typeof date !== 'string') throw new InvalidArgumentError(`It ${date.reason}.`);
  return date;
}

function parseExtractionTime(text: string): string {
  if (isTimestamp(text)) return text;
  throw new InvalidArgumentError('Expected a time with its UTC offset, such as 2027-06-30T18:00:00+01:00.');
}

async function buildImportForm(directory: string, options: ImportOptions): Promise<ImportForm> {
  const formData = new FormData();
  for (const field of ['businessDate', 'extractedAt', 'dryRun', 'force'] as const) {
    formData.set(field, String(options[field] ?? false));
  }
  let sizeBytes = 0;
  for (const [file, path] of await findImportFiles(directory)) {
    const blob = await openAsBlob(path);
    formData.set(file, blob, basename(path));
    sizeBytes += blob.size;
  }
  if (MAX_UPLOAD_BYTES && sizeBytes > MAX_UPLOAD_BYTES) {
    throw new Error(
      `The files total ${sizeBytes} bytes and the limit is ${MAX_UPLOAD_BYTES}. Split them by portfolio.`,
    );
  }
  return { formData, sizeBytes };
}

async function uploadWithProgress(
  { formData, sizeBytes }: ImportForm,
  options: AdminApiOptions,
): Promise<ImportReport> {
  const progressBar = createProgressBar('Upload {bar} {percentage}%  {step}  {duration_formatted}');
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      progressBar.increment(chunk.length);
      controller.enqueue(chunk);
    },
    flush: () => progressBar.update({ step: 'the server is checking the files' }),
  });
  // A Response encodes the form as a stream, whose bytes can be counted.
  const { body, headers } = new Response(formData);

  progressBar.start(sizeBytes, 0, { step: 'sending' });
  try {
    const response = await requestAdminApi<ImportReport>(options, '/admin/imports', {
      method: 'POST',
      headers,
      body: body?.pipeThrough(byteCounter),
      duplex: 'half',
      // The default of 5 minutes is too short for a large import that waits for another.
      dispatcher: new Agent({ headersTimeout: RESPONSE_TIMEOUT_MS }),
    });
    return response.body;
  } finally {
    progressBar.update({ step: 'finished' });
    progressBar.stop();
  }
}

function rethrowWithRowErrors(error: unknown): never {
  if (!(error instanceof AdminApiError) || !error.body.rowErrors) throw error;
  const { rowErrors, rowErrorCount = rowErrors.length } = error.body;
  throw new Error(
    `Nothing was imported. Errors (${rowErrorCount}):\n${formatRowErrors(rowErrors, rowErrorCount)}`,
  );
}

async function handleImport(directory: string, options: ImportOptions): Promise<void> {
  const form = await buildImportForm(resolvePathArgument(directory), options);
  const report = await uploadWithProgress(form, options).catch(rethrowWithRowErrors);
  console.log(formatImportReport(report));
}

export function createImportCommand(): Command {
  const command = new Command('import')
    .description("import a directory of the booking system's files, all or none (needs the role importer)")
    .argument('<directory>', 'holds portfolios.csv, positions.csv, eurofxref.csv and so on')
    .requiredOption(
      '--business-date <date>',
      'the day whose closing figures the files hold',
      parseBusinessDate,
    )
    .requiredOption(
      '--extracted-at <time>',
      'when the booking system wrote the files, such as 2027-01-07T18:00:00Z',
      parseExtractionTime,
    )
    .option('--dry-run', 'check the files and report, but import nothing')
    .option('--force', 'accept positions that vanish without a transaction, and changes of owner');
  return addAdminApiOptions(command).action(handleImport);
}
