import type {
  CashHolding,
  Position,
  PositionDetail,
  PositionList,
  Transaction,
} from '../src/services/api/api.generated';
import { createAllocation, createPortfolioSummary } from './dashboardFactories';

export function createPosition({ name = 'Microsoft', ...overrides }: Partial<Position> = {}): Position {
  return {
    instrumentId: `instrument-${name}`,
    name,
    isin: 'US5949181045',
    assetClass: 'equity',
    currency: 'USD',
    quantity: '25',
    price: '508.00',
    priceUnit: 'unit',
    priceDate: '2027-01-07',
    value: '9995.37',
    weightPercent: '10.0',
    unrealisedGain: '2125.00',
    unrealisedGainPercent: '27.00',
    isPriceStale: false,
    isRateStale: false,
    ...overrides,
  };
}

export function createCashHolding(overrides: Partial<CashHolding> = {}): CashHolding {
  return {
    id: 'account-1',
    ibanOrAccount: '20584417',
    currency: 'GBP',
    ledgerBalance: '5000.00',
    value: '5000.00',
    weightPercent: '5.0',
    isRateStale: false,
    ...overrides,
  };
}

export function createPositionList(overrides: Partial<PositionList> = {}): PositionList {
  return {
    reportingCurrency: 'GBP',
    asOf: '2027-01-07T18:00:00.000Z',
    portfolio: createPortfolioSummary(),
    allocation: createAllocation(),
    items: [createPosition()],
    cashAccounts: [createCashHolding()],
    ...overrides,
  };
}

export function createPositionDetail(overrides: Partial<PositionDetail> = {}): PositionDetail {
  return {
    reportingCurrency: 'GBP',
    portfolioName: 'Global Growth',
    position: createPosition(),
    marketValueLocal: '12700.00',
    costLocal: '10000.00',
    accruedInterestLocal: '0.00',
    unrealisedGainLocal: '2700.00',
    couponRate: null,
    maturityDate: null,
    exchangeRate: '0.787037',
    exchangeRateDate: '2027-01-07',
    ...overrides,
  };
}

export function createTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 'transaction-1',
    reference: 'T-204817',
    type: 'buy',
    tradeDate: '2027-01-05',
    valueDate: '2027-01-07',
    instrumentId: 'instrument-1',
    instrumentName: 'ASML Holding',
    isin: 'NL0010273215',
    description: null,
    quantity: '60',
    amount: '-56112.00',
    currency: 'EUR',
    ...overrides,
  };
}
