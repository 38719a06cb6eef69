import { addCalendarDays, countDaysBetween, type CalendarDate } from '../../../src/calendar/calendarDates.js';
import type { HoldingDefinition } from './holdingDefinitions.js';
import { createRandomSource } from './randomNumbers.js';

const BUSINESS_DAYS_PER_YEAR = 252;
const DIVIDEND_INTERVAL_DAYS = 91;
const COUPON_INTERVAL_DAYS = 183;
const DAILY_TRADE_PROBABILITY = 1 / 400;

/** Annual drift, and annual volatility shared with the market and particular to the instrument. */
const PRICE_MODEL_BY_ASSET_CLASS = {
  equity: { drift: 0.085, marketVolatility: 0.11, ownVolatility: 0.17 },
  fund: { drift: 0.055, marketVolatility: 0.08, ownVolatility: 0.06 },
  alternative: { drift: 0.05, marketVolatility: 0.03, ownVolatility: 0.08 },
  other: { drift: 0.02, marketVolatility: 0.03, ownVolatility: 0.02 },
  fixed_income: { drift: 0.002, marketVolatility: 0.005, ownVolatility: 0.015 },
  cash: { drift: 0, marketVolatility: 0, ownVolatility: 0 },
};

/** A holding at the close of one business day. Amounts are in the instrument's currency. */
export interface HoldingDay {
  marketValue: number;
  accruedInterest: number;
  /** Positive for a purchase and negative for a sale. */
  tradedQuantity: number;
  tradedValue: number;
  income: number;
}

/** Returns the market's random move on each day. The moves sum to zero, so that drift alone sets the trend. */
function generateMarketMoves(dayCount: number): number[] {
  const random = createRandomSource('global markets');
  const moves = Array.from({ length: dayCount }, () => random.nextNormal());
  const meanMove = moves.reduce((sum, move) => sum + move) / dayCount;
  return moves.map((move) => move - meanMove);
}

export function getMaturityDate(holding: HoldingDefinition, today: CalendarDate): CalendarDate | undefined {
  return holding.daysToMaturity === undefined ? undefined : addCalendarDays(today, holding.daysToMaturity);
}

/** Walks back from the holding's current quantity and price, and returns one entry for each of `dates`. */
export function simulateHolding(
  holding: HoldingDefinition,
  dates: CalendarDate[],
  today: CalendarDate,
): HoldingDay[] {
  const random = createRandomSource(holding.name);
  const model = PRICE_MODEL_BY_ASSET_CLASS[holding.assetClass];
  const marketMoves = generateMarketMoves(dates.length);
  const paysInterest = holding.priceUnit === 'percent';
  const incomeIntervalDays = paysInterest ? COUPON_INTERVAL_DAYS : DIVIDEND_INTERVAL_DAYS;
  const incomeRate = holding.yieldPercent / 100 / (paysInterest ? 2 : 4);
  const daysToIncome = holding.daysToMaturity ?? Math.floor(random.nextUniform() * DIVIDEND_INTERVAL_DAYS);
  const incomePeriods = dates.map(
    (date) => (countDaysBetween(today, date) - daysToIncome) / incomeIntervalDays,
  );
  const lotSize = holding.assetClass === 'cash' ? 0 : Number((holding.quantity / 10).toPrecision(1));

  let { quantity } = holding;
  let unitValue = holding.priceUnit === 'unit' ? holding.price : holding.price / 100;
  const days = incomePeriods.toReversed().map((incomePeriod, ageDays, reversedPeriods): HoldingDay => {
    const isIncomeDay = Math.floor(incomePeriod) > Math.floor(reversedPeriods[ageDays + 1] ?? incomePeriod);
    const periodIncome = quantity * (paysInterest ? 1 : unitValue) * incomeRate;
    const isTradeDay = random.nextUniform() < DAILY_TRADE_PROBABILITY && quantity > 2 * lotSize;
    const tradeDirection = random.nextUniform() < 0.7 ? 1 : -1;
    const tradedQuantity = isTradeDay ? tradeDirection * lotSize : 0;
    const day = {
      marketValue: quantity * unitValue,
      accruedInterest: paysInterest ? periodIncome * (incomePeriod - Math.floor(incomePeriod)) : 0,
      tradedQuantity,
      tradedValue: tradedQuantity * unitValue,
      income: isIncomeDay ? periodIncome : 0,
    };

    quantity -= tradedQuantity;
    if (ageDays >= (holding.priceAgeDays ?? 0)) {
      const move =
        model.marketVolatility * (marketMoves[ageDays] ?? 0) + model.ownVolatility * random.nextNormal();
      unitValue /= Math.exp(model.drift / BUSINESS_DAYS_PER_YEAR + move / Math.sqrt(BUSINESS_DAYS_PER_YEAR));
    }
    return day;
  });
  return days.toReversed();
}
