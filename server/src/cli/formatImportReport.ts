import { describeRowError } from '../modules/imports/describeRowError.js';
import type { ImportReport, RowError } from '../modules/imports/importTypes.js';

/** Aligns the first column to the left and the others to the right. */
function formatTable(header: string[], rows: string[][]): string {
  const widths = header.map((title, index) =>
    Math.max(title.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  const alignCell = (cell: string, index: number): string =>
    index === 0 ? cell.padEnd(widths[index] ?? 0) : cell.padStart(widths[index] ?? 0);
  return [header, ...rows].map((row) => row.map(alignCell).join('  ')).join('\n');
}

function formatNumber(value: number | string | null): string {
  return value === null ? 'n/a' : String(value).replaceAll(/\B(?=(?:\d{3})+(?!\d))/g, ',');
}

export function formatRowErrors(rowErrors: RowError[], totalCount: number): string {
  const lines = rowErrors.map(describeRowError);
  if (totalCount > rowErrors.length) lines.push(`and ${formatNumber(totalCount - rowErrors.length)} more`);
  return lines.map((line) => `  ${line}`).join('\n');
}

export function formatImportReport(report: ImportReport): string {
  const { id, status, businessDate, files, largestMoves, rowErrors, rowErrorCount } = report;
  const fileRows = files.map(({ file, rowCount, addedCount, changedCount, removedCount }) => [
    file,
    ...[rowCount, addedCount, changedCount, removedCount].map(formatNumber),
  ]);
  const moveRows = largestMoves.map((move) => [
    `${move.portfolioId} ${move.name}`,
    move.clientNumber,
    move.currency,
    ...[move.valueBefore, move.valueAfter, move.changePercent].map(formatNumber),
  ]);

  const sections = [
    status === 'dry_run'
      ? `Dry run for ${businessDate}. Nothing was imported.`
      : `Imported ${businessDate} (import ${id}).`,
    formatTable(['File', 'Rows', 'Added', 'Changed', 'Removed'], fileRows),
  ];
  if (moveRows.length > 0) {
    sections.push(formatTable(['Largest moves', 'Client', 'Currency', 'Before', 'After', '%'], moveRows));
  }
  for (const { file, ignoredColumns } of files) {
    if (ignoredColumns.length > 0) sections.push(`Ignored columns of ${file}: ${ignoredColumns.join(', ')}`);
  }
  if (rowErrorCount > 0)
    sections.push(`Overridden by --force:\n${formatRowErrors(rowErrors, rowErrorCount)}`);
  return sections.join('\n\n');
}
