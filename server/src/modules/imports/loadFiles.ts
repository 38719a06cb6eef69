import type { Transaction } from '../../database/runInTransaction.js';
import { CURRENCY_CHANGE_CHECKS } from './checks/currencyChangeChecks.js';
import { AGE_GUARDS, OVERRIDABLE_GUARDS } from './checks/guards.js';
import { ID_CHECKS } from './checks/idChecks.js';
import { PAYMENT_GUARDS } from './checks/paymentGuards.js';
import { RATE_CHECKS } from './checks/rateChecks.js';
import { resolveDuplicates } from './checks/resolveDuplicates.js';
import { runRowChecks } from './checks/runRowChecks.js';
import { VALUE_CHECKS } from './checks/valueChecks.js';
import type { ChangeCounts, ImportDetails, ImportFileName, ImportRequest } from './importTypes.js';
import { listLargestMoves } from './listLargestMoves.js';
import { RowErrorList } from './RowErrorList.js';
import { stageFiles } from './stageFiles.js';
import { capturePreviousState, resolveStagedRows } from './workTables.js';
import { PositionWriter } from './writing/PositionWriter.js';
import { reconvertFlows } from './writing/snapshotFlows.js';
import { lockReassignedAccounts, writeCashAccounts } from './writing/writeCashAccounts.js';
import { writeRates } from './writing/writeRates.js';
import { writeInstruments, writePortfolios } from './writing/writeReferenceData.js';
import { writeSnapshots } from './writing/writeSnapshots.js';
import { writeTransactions } from './writing/writeTransactions.js';

const NO_CHANGES: ChangeCounts = { addedCount: 0, changedCount: 0, removedCount: 0 };

interface Changes {
  countsByFile: Record<ImportFileName, ChangeCounts>;
  largestMoves: ImportDetails['largestMoves'];
}

/** Returns undefined, part-way through its writes, once `errors` has an entry. */
async function writeStagedRows(
  transaction: Transaction,
  positionWriter: PositionWriter,
  errors: RowErrorList,
  overridableErrors: RowErrorList,
): Promise<Changes | undefined> {
  await capturePreviousState(transaction);
  const rates = await writeRates(transaction);
  if (rates.firstChangedDate) await reconvertFlows(transaction, rates.firstChangedDate);
  const portfolios = await writePortfolios(transaction);
  const instruments = await writeInstruments(transaction);
  await resolveStagedRows(transaction);
  const transactions = await writeTransactions(transaction);

  await runRowChecks(transaction, [...AGE_GUARDS, ...PAYMENT_GUARDS, ...RATE_CHECKS], errors);
  await runRowChecks(transaction, OVERRIDABLE_GUARDS, overridableErrors);
  if (errors.totalCount > 0) return undefined;

  const positions = await positionWriter.completeReplacement();
  const snapshots = await writeSnapshots(transaction, rates.firstChangedDate);
  const largestMoves = await listLargestMoves(transaction);

  // A payment waits for its account's row lock, so accounts come last. One may have been submitted meanwhile.
  await lockReassignedAccounts(transaction);
  await runRowChecks(transaction, PAYMENT_GUARDS, errors);
  if (errors.totalCount > 0) return undefined;
  const cashAccounts = await writeCashAccounts(transaction);

  const counts = { portfolios, instruments, positions, cash_accounts: cashAccounts, transactions, snapshots };
  return { countsByFile: { ...counts, ...rates.counts }, largestMoves };
}

/** Reads, checks and writes the files. The caller must roll back when the result is rejected. */
export async function loadFiles(
  transaction: Transaction,
  { filePaths, isForced }: ImportRequest,
): Promise<{ isRejected: boolean; details: ImportDetails }> {
  const errors = new RowErrorList();
  const overridableErrors = isForced ? new RowErrorList() : errors;
  const positionWriter = new PositionWriter(transaction);

  const stagedFiles = await stageFiles(transaction, filePaths, errors, async (file, firstLine) => {
    if (file === 'positions' && errors.totalCount === 0) await positionWriter.writeBatch(firstLine);
  });
  // Without an unreadable file's rows, every reference to them would be reported as well.
  if (stagedFiles.every(({ isReadable }) => isReadable)) {
    for (const { file } of stagedFiles) await resolveDuplicates(transaction, file, errors);
    await runRowChecks(transaction, [...ID_CHECKS, ...VALUE_CHECKS, ...CURRENCY_CHANGE_CHECKS], errors);
  }
  const changes =
    errors.totalCount === 0
      ? await writeStagedRows(transaction, positionWriter, errors, overridableErrors)
      : undefined;

  const reportedErrors = changes ? overridableErrors : errors;
  const details = {
    files: stagedFiles.map(({ isReadable, ...stagedFile }) => ({
      ...stagedFile,
      ...(changes?.countsByFile[stagedFile.file] ?? NO_CHANGES),
    })),
    largestMoves: changes?.largestMoves ?? [],
    rowErrors: reportedErrors.firstErrors,
    rowErrorCount: reportedErrors.totalCount,
  };
  return { isRejected: !changes, details };
}
