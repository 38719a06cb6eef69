import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import { formatTaxYear } from '../../../src/modules/documents/taxYears.js';
import type { ClientRecords, TransactionRecord } from './clientRecords.js';
import type { DocumentContent, Section } from './documentContent.js';
import { formatDate, formatMoney, sumAmounts } from './formatters.js';
import { listTransactions } from './periodSummary.js';

const TAX_YEAR_COUNT = 3;
const ISSUE_MONTH_AND_DAY = '05-29';

const TAX_GUIDANCE: Section = {
  kind: 'text',
  heading: 'Using this document',
  text: 'Amounts in other currencies are converted to sterling at the rate on the day of each transaction. This document is not tax advice. Please pass it to your accountant, and keep it with your Self Assessment records.',
};

function formatTotal(transactions: TransactionRecord[]): string {
  return formatMoney(sumAmounts(transactions.map(({ amountInSterling }) => amountInSterling)), 'GBP');
}

function createInvestmentTable(heading: string, transactions: TransactionRecord[]): Section {
  const names = [...new Set(transactions.map(({ name }) => name))].sort();
  return {
    kind: 'table',
    heading,
    columns: [
      { title: 'Investment', width: 0.46 },
      { title: 'ISIN', width: 0.22 },
      { title: 'Entries', width: 0.1, align: 'right' },
      { title: 'Amount', width: 0.22, align: 'right' },
    ],
    rows: names.map((name) => {
      const entries = transactions.filter((transaction) => transaction.name === name);
      return [name, entries[0]?.isin ?? 'n/a', String(entries.length), formatTotal(entries)];
    }),
    totalRow: ['Total', '', String(transactions.length), formatTotal(transactions)],
  };
}

function createTaxYearDocuments({ portfolios }: ClientRecords, startYear: number): DocumentContent[] {
  const period = { startDate: `${startYear}-04-06`, endDate: `${startYear + 1}-04-05` };
  const transactions = portfolios.flatMap((portfolio) => listTransactions(portfolio, period));
  if (transactions.length === 0) return [];

  const dividends = transactions.filter(({ type }) => type === 'dividend');
  const coupons = transactions.filter(({ type }) => type === 'coupon');
  const sales = transactions.filter(({ type }) => type === 'sell');
  const purchases = transactions.filter(({ type }) => type === 'buy');
  const incomeFigures: Section = {
    kind: 'figures',
    figures: [
      ['Total income', formatTotal([...dividends, ...coupons])],
      ['Dividends', formatTotal(dividends)],
      ['Interest', formatTotal(coupons)],
    ],
  };
  const tradeFigures: Section = {
    kind: 'figures',
    figures: [
      ['Disposal proceeds', formatTotal(sales)],
      ['Disposals', String(sales.length)],
      ['Acquisitions', String(purchases.length)],
    ],
  };
  const sharedDetails = {
    category: 'tax',
    subtitle: `Tax year ${formatDate(period.startDate)} to ${formatDate(period.endDate)}`,
    issueDate: `${startYear + 1}-${ISSUE_MONTH_AND_DAY}`,
    taxYear: formatTaxYear(startYear),
  } as const;

  return [
    {
      ...sharedDetails,
      title: 'Consolidated tax certificate',
      pages: [
        [incomeFigures, createInvestmentTable('Interest', coupons)],
        [createInvestmentTable('Dividends', dividends), TAX_GUIDANCE],
      ],
    },
    {
      ...sharedDetails,
      title: 'Capital transactions report',
      pages: [
        [tradeFigures, createInvestmentTable('Disposals', sales)],
        [createInvestmentTable('Acquisitions', purchases), TAX_GUIDANCE],
      ],
    },
  ];
}

export function createTaxDocuments(client: ClientRecords, today: CalendarDate): DocumentContent[] {
  const latestStartYear = Number(today.slice(0, 4)) - (today.slice(5) < ISSUE_MONTH_AND_DAY ? 2 : 1);
  const startYears = Array.from({ length: TAX_YEAR_COUNT }, (_value, index) => latestStartYear - index);
  return startYears.flatMap((startYear) => createTaxYearDocuments(client, startYear));
}
