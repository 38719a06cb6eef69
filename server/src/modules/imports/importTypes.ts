import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';

export type ImportFileName = Schemas['ImportFileName'];
export type ImportReport = Schemas['ImportReport'];
export type FileReport = Schemas['ImportFileReport'];
export type RowError = Schemas['RowError'];
export type ChangeCounts = Pick<FileReport, 'addedCount' | 'changedCount' | 'removedCount'>;
export type ImportDetails = Pick<ImportReport, 'files' | 'largestMoves' | 'rowErrors' | 'rowErrorCount'>;

/** In the order in which reports list them. */
export const IMPORT_FILE_NAMES: ImportFileName[] = [
  'portfolios',
  'instruments',
  'positions',
  'cash_accounts',
  'transactions',
  'snapshots',
  'fx_rates',
  'ecb_rates',
];

export interface ImportRequest {
  businessDate: CalendarDate;
  extractedAt: Date;
  staffName: string;
  filePaths: Partial<Record<ImportFileName, string>>;
  isDryRun?: boolean;
  isForced?: boolean;
}
