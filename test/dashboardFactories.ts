import { addDays, addMonths, format, parseISO } from 'date-fns';

import type {
  AllocationSlice,
  Dashboard,
  Maturity,
  MaturityList,
  MonthlyReturn,
  PortfolioSummary,
  ValuationHistory,
  ValuePoint,
} from '../src/services/api/api.generated';

/** Creates one point a day from 1 January 2027. */
export function createValuePoints(values: string[]): ValuePoint[] {
  return values.map((value, index) => ({
    date: format(addDays(parseISO('2027-01-01'), index), 'yyyy-MM-dd'),
    value,
  }));
}

/** Creates one return a month, of which the last is January 2027's. */
export function createMonthlyReturns(percents: (string | null)[]): MonthlyReturn[] {
  return percents.map((returnPercent, index) => ({
    month: format(addMonths(parseISO('2027-01-01'), index + 1 - percents.length), 'yyyy-MM'),
    returnPercent,
  }));
}

export function createAllocation(): AllocationSlice[] {
  return [
    { assetClass: 'equity', value: '60000.00', percent: '60.0' },
    { assetClass: 'fixed_income', value: '30000.00', percent: '30.0' },
    { assetClass: 'cash', value: '10000.00', percent: '10.0' },
  ];
}

export function createPortfolioSummary(overrides: Partial<PortfolioSummary> = {}): PortfolioSummary {
  return {
    id: 'portfolio-1',
    name: 'Global Growth',
    mandate: 'discretionary',
    baseCurrency: 'GBP',
    value: '100000.00',
    yearToDateReturnPercent: '1.42',
    staleValueCount: 0,
    ...overrides,
  };
}

export function createMaturity(overrides: Partial<Maturity> = {}): Maturity {
  return {
    portfolioId: 'portfolio-1',
    portfolioName: 'Global Growth',
    instrumentId: 'instrument-1',
    name: 'UK Treasury 4.125% 2027',
    maturityDate: '2027-01-29',
    daysToMaturity: 21,
    isDueSoon: true,
    currency: 'GBP',
    amountLocal: '250000.00',
    amount: '250000.00',
    ...overrides,
  };
}

export function createMaturityList(overrides: Partial<MaturityList> = {}): MaturityList {
  return {
    reportingCurrency: 'GBP',
    items: [createMaturity()],
    ladder: [{ year: 2027, amount: '250000.00' }],
    ...overrides,
  };
}

export function createDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    clientName: 'Eleanor Hartley',
    currentDate: '2027-01-08',
    reportingCurrency: 'GBP',
    totalValue: '100000.00',
    asOf: new Date(2027, 0, 7, 18).toISOString(),
    staleValueCount: 0,
    performance: {
      day: { valueChange: '-210.44', returnPercent: '-0.21' },
      monthToDate: { valueChange: '891.97', returnPercent: '0.90' },
      yearToDate: { valueChange: '1400.12', returnPercent: '1.42' },
    },
    sparkline: createValuePoints(['98599.88', '100210.44', '100000.00']),
    allocation: createAllocation(),
    currencyHoldings: [
      { currency: 'GBP', value: '75000.00', percent: '75.0' },
      { currency: 'USD', value: '25000.00', percent: '25.0' },
    ],
    portfolios: [createPortfolioSummary()],
    nextMaturities: [createMaturity()],
    ...overrides,
  };
}

export function createValuationHistory(overrides: Partial<ValuationHistory> = {}): ValuationHistory {
  return {
    period: '1Y',
    reportingCurrency: 'GBP',
    returnPercent: '3.00',
    points: createValuePoints(['100000.00', '102000.00', '108000.00']),
    monthlyReturns: createMonthlyReturns(['1.10', '-0.40', '2.31']),
    yearlyReturns: [],
    changeBreakdown: {
      openingDate: '2027-01-01',
      openingValue: '100000.00',
      netFlows: '5000.00',
      income: '400.00',
      fees: '-150.00',
      marketsAndCurrencies: '2750.00',
      closingDate: '2027-01-03',
      closingValue: '108000.00',
    },
    ...overrides,
  };
}
