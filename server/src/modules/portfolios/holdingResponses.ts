import Big from 'big.js';

import type { Schemas } from '../../http/apiTypes.js';
import { roundOptionalMoney } from '../../money/optionalAmounts.js';
import { roundMoney } from '../../money/rounding.js';
import { isStale } from '../rates/staleness.js';
import type { ReportScope } from '../reports/reportScope.js';
import type { CashHoldingRow, PositionDetailRow, PositionRow } from './holdingRepository.js';
import { calculateGainPercent, calculateSharePercent } from './percentages.js';

const EXCHANGE_RATE_SIGNIFICANT_DIGITS = 6;

export function formatPosition(
  row: PositionRow,
  portfolioValue: string | null,
  { reportingCurrency, today }: ReportScope,
): Schemas['Position'] {
  return {
    instrumentId: row.instrumentId,
    name: row.name,
    isin: row.isin,
    assetClass: row.assetClass,
    currency: row.currency,
    quantity: row.quantity,
    price: row.price,
    priceUnit: row.priceUnit,
    priceDate: row.priceDate,
    value: roundOptionalMoney(row.value, reportingCurrency),
    weightPercent: calculateSharePercent(row.value, portfolioValue),
    unrealisedGain: roundOptionalMoney(row.unrealisedGain, reportingCurrency),
    unrealisedGainPercent: calculateGainPercent(row.unrealisedGainLocal, row.costLocal),
    isPriceStale: isStale(row.priceDate, today),
    isRateStale: isStale(row.rateDate, row.priceDate),
  };
}

export function formatPositionDetail(
  row: PositionDetailRow,
  portfolio: { name: string; value: string | null },
  scope: ReportScope,
): Schemas['PositionDetail'] {
  const exchangeRate = row.currency === scope.reportingCurrency ? null : row.exchangeRate;
  return {
    reportingCurrency: scope.reportingCurrency,
    portfolioName: portfolio.name,
    position: formatPosition(row, portfolio.value, scope),
    marketValueLocal: roundMoney(row.marketValueLocal, row.currency),
    costLocal: roundMoney(row.costLocal, row.currency),
    accruedInterestLocal: roundMoney(row.accruedInterestLocal, row.currency),
    unrealisedGainLocal: roundMoney(row.unrealisedGainLocal, row.currency),
    couponRate: row.couponRate,
    maturityDate: row.maturityDate,
    exchangeRate: exchangeRate && new Big(exchangeRate).prec(EXCHANGE_RATE_SIGNIFICANT_DIGITS).toFixed(),
    exchangeRateDate: exchangeRate && row.rateDate,
  };
}

export function formatCashHolding(
  row: CashHoldingRow,
  portfolioValue: string | null,
  { reportingCurrency }: ReportScope,
): Schemas['CashHolding'] {
  return {
    id: row.id,
    ibanOrAccount: row.ibanOrAccount,
    currency: row.currency,
    ledgerBalance: roundMoney(row.ledgerBalance, row.currency),
    value: roundOptionalMoney(row.value, reportingCurrency),
    weightPercent: calculateSharePercent(row.value, portfolioValue),
    isRateStale: isStale(row.rateDate, row.businessDate),
  };
}
