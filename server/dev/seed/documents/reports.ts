import Big from 'big.js';

import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import type { Schemas } from '../../../src/http/apiTypes.js';
import type { ClientRecords, PortfolioRecords } from './clientRecords.js';
import { RISK_WARNING, type DocumentContent, type Section } from './documentContent.js';
import { formatDate, formatMoney, formatQuantity, sumAmounts } from './formatters.js';
import { createMonthEndTable, createSummaryPage, isOpenThroughout } from './periodSummary.js';

const ANNUAL_REVIEW_COUNT = 3;
const REVIEW_MONTH_AND_DAY = '01-06';

const ASSET_CLASS_LABELS: Record<Schemas['AssetClass'], string> = {
  equity: 'Equity',
  fixed_income: 'Fixed income',
  fund: 'Funds',
  alternative: 'Alternatives',
  cash: 'Cash',
  other: 'Other',
};

function sumValues(holdings: PortfolioRecords['holdings']): Big {
  return sumAmounts(holdings.map(({ valueInBase }) => valueInBase));
}

function createAllocationBars({ holdings, baseCurrency }: PortfolioRecords): Section {
  const bars = Object.entries(ASSET_CLASS_LABELS).map(([assetClass, label]) => {
    const value = sumValues(holdings.filter((holding) => holding.assetClass === assetClass));
    return {
      label,
      fraction: value.div(sumValues(holdings)).toNumber(),
      value: formatMoney(value, baseCurrency),
    };
  });
  return { kind: 'bars', heading: 'Asset allocation', bars: bars.filter(({ fraction }) => fraction > 0) };
}

function createHoldingTable({ holdings, baseCurrency }: PortfolioRecords): Section {
  const totalValue = sumValues(holdings);
  return {
    kind: 'table',
    heading: 'Holdings',
    columns: [
      { title: 'Investment', width: 0.48 },
      { title: 'Quantity', width: 0.17, align: 'right' },
      { title: 'Weight', width: 0.13, align: 'right' },
      { title: 'Value', width: 0.22, align: 'right' },
    ],
    rows: holdings.map(({ name, quantity, valueInBase }) => [
      name,
      formatQuantity(quantity),
      `${new Big(valueInBase).times(100).div(totalValue).toFixed(1)}%`,
      formatMoney(valueInBase, baseCurrency),
    ]),
    totalRow: ['Total', '', '', formatMoney(totalValue, baseCurrency)],
  };
}

function createValuationReport(portfolio: PortfolioRecords, today: CalendarDate): DocumentContent {
  const { holdings, snapshots, baseCurrency } = portfolio;
  const valuationDate = snapshots.at(-1)?.date ?? today;
  const overviewPage: Section[] = [
    {
      kind: 'figures',
      figures: [
        ['Total value', formatMoney(sumValues(holdings), baseCurrency)],
        ['Holdings', String(holdings.length)],
        ['Currencies', String(new Set(holdings.map(({ currency }) => currency)).size)],
      ],
    },
    { kind: 'lineChart', heading: 'Value since opening', snapshots, currency: baseCurrency },
    createAllocationBars(portfolio),
  ];
  return {
    category: 'report',
    title: 'Portfolio valuation',
    subtitle: `At the close of business on ${formatDate(valuationDate)}`,
    issueDate: valuationDate,
    portfolio,
    pages: [overviewPage, [createHoldingTable(portfolio), RISK_WARNING]],
  };
}

function createAnnualReviews(portfolio: PortfolioRecords, today: CalendarDate): DocumentContent[] {
  const latestYear = Number(today.slice(0, 4)) - (today.slice(5) < REVIEW_MONTH_AND_DAY ? 2 : 1);
  return Array.from({ length: ANNUAL_REVIEW_COUNT }, (_value, index) => latestYear - index)
    .map((year) => ({ year, startDate: `${year}-01-01`, endDate: `${year}-12-31` }))
    .filter((period) => isOpenThroughout(portfolio, period))
    .map((period) => ({
      category: 'report',
      title: `Annual review ${period.year}`,
      subtitle: `How your portfolio fared in the year to ${formatDate(period.endDate)}`,
      issueDate: `${period.year + 1}-${REVIEW_MONTH_AND_DAY}`,
      portfolio,
      pages: [
        createSummaryPage(portfolio, period),
        [createMonthEndTable(portfolio, period.endDate, 12), RISK_WARNING],
      ],
    }));
}

/** Returns a valuation of every portfolio, and annual reviews of the first. */
export function createReports({ portfolios }: ClientRecords, today: CalendarDate): DocumentContent[] {
  return [
    ...portfolios.map((portfolio) => createValuationReport(portfolio, today)),
    ...portfolios.slice(0, 1).flatMap((portfolio) => createAnnualReviews(portfolio, today)),
  ];
}
