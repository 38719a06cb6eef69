import Big from 'big.js';

import { addCalendarMonths, type CalendarDate } from '../../../src/calendar/calendarDates.js';
import { roundMoney } from '../../../src/money/rounding.js';
import type { PortfolioRecords, TransactionRecord } from './clientRecords.js';
import { LABEL_AND_VALUE_COLUMNS, type Section } from './documentContent.js';
import { formatChange, formatDate, formatMoney, sumAmounts } from './formatters.js';

/** Includes both dates. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function listTransactions(
  portfolio: PortfolioRecords,
  { startDate, endDate }: Period,
): TransactionRecord[] {
  return portfolio.transactions.filter(({ tradeDate }) => tradeDate >= startDate && tradeDate <= endDate);
}

export function isOpenThroughout(portfolio: PortfolioRecords, { startDate }: Period): boolean {
  return portfolio.snapshots.some(({ date }) => date < startDate);
}

/** Returns the headline figures, a chart of the last year, and the steps from opening to closing value. */
export function createSummaryPage(portfolio: PortfolioRecords, period: Period): Section[] {
  const { baseCurrency: currency } = portfolio;
  const snapshots = portfolio.snapshots.filter(({ date }) => date <= period.endDate);
  const opening = snapshots.findLast(({ date }) => date < period.startDate);
  const closing = snapshots.at(-1);
  if (!opening || !closing) {
    throw new Error(`portfolio=${portfolio.externalId} has no snapshot before startDate=${period.startDate}`);
  }

  function sumTransactions(...types: TransactionRecord['type'][]): string {
    const transactions = listTransactions(portfolio, period).filter(({ type }) => types.includes(type));
    return roundMoney(sumAmounts(transactions.map(({ amountInBase }) => amountInBase)), currency);
  }

  const flows = sumAmounts(
    snapshots.filter(({ date }) => date > opening.date).map(({ netFlows }) => netFlows),
  );
  const income = sumTransactions('dividend', 'coupon');
  const fees = sumTransactions('fee');
  const gain = new Big(closing.value).minus(opening.value).minus(flows);
  const chartStartDate = addCalendarMonths(period.endDate, -12);

  return [
    {
      kind: 'figures',
      figures: [
        ['Closing value', formatMoney(closing.value, currency)],
        ['Gain or loss after fees', formatChange(gain, currency)],
        ['Income received', formatMoney(income, currency)],
      ],
    },
    {
      kind: 'lineChart',
      heading: 'Value over twelve months',
      snapshots: snapshots.filter(({ date }) => date > chartStartDate),
      currency,
    },
    {
      kind: 'table',
      heading: 'What changed',
      columns: LABEL_AND_VALUE_COLUMNS,
      rows: [
        [`Value on ${formatDate(opening.date)}`, formatMoney(opening.value, currency)],
        ['Money in and out', formatChange(flows, currency)],
        ['Income', formatChange(income, currency)],
        ['Fees', formatChange(fees, currency)],
        ['Markets and currencies', formatChange(gain.minus(income).minus(fees), currency)],
      ],
      totalRow: [`Value on ${formatDate(closing.date)}`, formatMoney(closing.value, currency)],
    },
  ];
}

export function createMonthEndTable(
  portfolio: PortfolioRecords,
  endDate: CalendarDate,
  monthCount: number,
): Section {
  const snapshots = portfolio.snapshots.filter(({ date }) => date <= endDate);
  const lastSnapshotByMonth = new Map(snapshots.map((snapshot) => [snapshot.date.slice(0, 7), snapshot]));
  const rows = [...lastSnapshotByMonth.values()]
    .slice(-monthCount)
    .map(({ date, value }) => [formatDate(date), formatMoney(value, portfolio.baseCurrency)]);
  return { kind: 'table', heading: 'Month-end values', columns: LABEL_AND_VALUE_COLUMNS, rows };
}
