import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
} from '../../../src/calendar/calendarDates.js';
import type { ClientRecords, PortfolioRecords, TransactionRecord } from './clientRecords.js';
import { RISK_WARNING, type DocumentContent, type Section } from './documentContent.js';
import { formatChange, formatDate } from './formatters.js';
import {
  createMonthEndTable,
  createSummaryPage,
  isOpenThroughout,
  listTransactions,
  type Period,
} from './periodSummary.js';

const ISSUE_DELAY_DAYS = 4;
const MONTHLY_STATEMENT_COUNT = 3;
const QUARTERLY_STATEMENT_COUNT = 10;

const TYPE_LABELS: Record<TransactionRecord['type'], string> = {
  buy: 'Purchase',
  sell: 'Sale',
  dividend: 'Dividend',
  coupon: 'Coupon',
  fee: 'Fee',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  fx: 'Exchange',
  maturity: 'Maturity',
};

function createTransactionTable(transactions: TransactionRecord[]): Section {
  return {
    kind: 'table',
    heading: 'Transactions',
    columns: [
      { title: 'Date', width: 0.17 },
      { title: 'Type', width: 0.16 },
      { title: 'Description', width: 0.46 },
      { title: 'Amount', width: 0.21, align: 'right' },
    ],
    rows: transactions.map(({ tradeDate, type, name, amount, currency }) => [
      formatDate(tradeDate, 'd MMM yyyy'),
      TYPE_LABELS[type],
      name,
      formatChange(amount, currency),
    ]),
  };
}

function createStatement(
  portfolio: PortfolioRecords,
  period: Period,
  periodPattern: string,
): DocumentContent {
  const { startDate, endDate } = period;
  return {
    category: 'statement',
    title: `${formatDate(endDate, periodPattern)} statement`,
    subtitle: `${formatDate(startDate)} to ${formatDate(endDate)}`,
    issueDate: addCalendarDays(endDate, ISSUE_DELAY_DAYS),
    portfolio,
    pages: [
      createSummaryPage(portfolio, period),
      [
        createTransactionTable(listTransactions(portfolio, period)),
        createMonthEndTable(portfolio, endDate, 6),
        RISK_WARNING,
      ],
    ],
  };
}

/** Lists, newest first, the periods of `monthCount` months that precede `nextStartDate`. */
function listPeriods(nextStartDate: CalendarDate, monthCount: number, periodCount: number): Period[] {
  return Array.from({ length: periodCount }, (_value, index) => ({
    startDate: addCalendarMonths(nextStartDate, -monthCount * (index + 1)),
    endDate: addCalendarDays(addCalendarMonths(nextStartDate, -monthCount * index), -1),
  }));
}

/** Returns, newest first, recent monthly statements of every portfolio and older quarterly ones of the first. */
export function createStatements({ portfolios }: ClientRecords, today: CalendarDate): DocumentContent[] {
  const monthStartDate = formatDate(addCalendarDays(today, 1 - ISSUE_DELAY_DAYS), 'yyyy-MM-01');
  const monthIndexInQuarter = (Number(formatDate(monthStartDate, 'M')) - 1) % 3;
  const quarterStartDate = addCalendarMonths(monthStartDate, -MONTHLY_STATEMENT_COUNT - monthIndexInQuarter);

  const createSeries = (
    subjects: PortfolioRecords[],
    periods: Period[],
    periodPattern: string,
  ): DocumentContent[] =>
    periods.flatMap((period) =>
      subjects
        .filter((portfolio) => isOpenThroughout(portfolio, period))
        .map((portfolio) => createStatement(portfolio, period, periodPattern)),
    );

  return [
    ...createSeries(portfolios, listPeriods(monthStartDate, 1, MONTHLY_STATEMENT_COUNT), 'MMMM yyyy'),
    ...createSeries(
      portfolios.slice(0, 1),
      listPeriods(quarterStartDate, 3, QUARTERLY_STATEMENT_COUNT),
      'QQQ yyyy',
    ),
  ];
}
