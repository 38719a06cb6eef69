import Big from 'big.js';

import type { Schemas } from '../../http/apiTypes.js';
import { getDecimalPlaces } from '../../money/currencies.js';
import { roundFixedPoint, type FixedPoint } from '../../money/fixedPoint.js';
import { roundOptionalMoney, sumOptionalAmounts } from '../../money/optionalAmounts.js';
import { roundMoney } from '../../money/rounding.js';
import { hasKnownValue, type DailyValue, type KnownDailyValue } from './dailyValues.js';

export interface ValueChange {
  opening: KnownDailyValue;
  closing: KnownDailyValue;
  netFlows: FixedPoint | null;
}

export interface IncomeAndFees {
  income: string | null;
  fees: string | null;
}

/** Runs from the first known value of `days` to the last. Returns undefined with fewer than two. */
export function findValueChange(days: DailyValue[]): ValueChange | undefined {
  const opening = days.find(hasKnownValue);
  const closing = days.findLast(hasKnownValue);
  if (!opening || !closing || opening === closing) return undefined;
  const laterDays = days.slice(days.indexOf(opening) + 1, days.lastIndexOf(closing) + 1);
  const netFlows = laterDays.every(hasKnownValue)
    ? laterDays.reduce((sum, day) => sum + day.netFlow, 0n)
    : null;
  return { opening, closing, netFlows };
}

/** Takes markets and currencies as the remainder of the rounded rows, so that the rows add up exactly. */
export function createChangeBreakdown(
  { opening, closing, netFlows }: ValueChange,
  { income, fees }: IncomeAndFees,
  currency: string,
): Schemas['ChangeBreakdown'] {
  const decimalPlaces = getDecimalPlaces(currency);
  const closingValue = roundFixedPoint(closing.value, decimalPlaces);
  const explainedRows = {
    openingValue: roundFixedPoint(opening.value, decimalPlaces),
    netFlows: netFlows === null ? null : roundFixedPoint(netFlows, decimalPlaces),
    income: roundOptionalMoney(income, currency),
    fees: roundOptionalMoney(fees, currency),
  };
  const explainedValue = sumOptionalAmounts(Object.values(explainedRows));
  return {
    openingDate: opening.date,
    ...explainedRows,
    marketsAndCurrencies: explainedValue && roundMoney(new Big(closingValue).minus(explainedValue), currency),
    closingDate: closing.date,
    closingValue,
  };
}
