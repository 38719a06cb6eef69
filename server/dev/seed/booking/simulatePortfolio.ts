import { isBusinessDay } from '../../../src/calendar/businessDays.js';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  type CalendarDate,
} from '../../../src/calendar/calendarDates.js';
import { CashLedger } from './CashLedger.js';
import type { HoldingDefinition } from './holdingDefinitions.js';
import type { PortfolioDefinition } from './portfolioDefinitions.js';
import { simulateHolding, type HoldingDay } from './simulateHolding.js';

const FEE_MONTHS = ['01', '04', '07', '10'];

export interface SimulatedPosition {
  holding: HoldingDefinition;
  priceDate: CalendarDate | undefined;
  marketValue: number;
  accruedInterest: number;
  cost: number;
  history: HoldingDay[];
}

export interface SimulatedPortfolio extends PortfolioDefinition {
  positions: SimulatedPosition[];
  ledger: CashLedger;
  snapshots: { date: CalendarDate; value: number; netFlows: number }[];
}

function listBusinessDays(startDate: CalendarDate, today: CalendarDate): CalendarDate[] {
  const dayCount = countDaysBetween(startDate, today);
  return Array.from({ length: dayCount }, (_value, index) => addCalendarDays(startDate, index)).filter(
    isBusinessDay,
  );
}

function openPosition(
  holding: HoldingDefinition,
  dates: CalendarDate[],
  today: CalendarDate,
): SimulatedPosition {
  const history = simulateHolding(holding, dates, today);
  const [firstDay] = history;
  const cost = firstDay ? firstDay.marketValue - firstDay.tradedValue : 0;
  const priceDate = dates.at(-1 - (holding.priceAgeDays ?? 0));
  return { holding, priceDate, marketValue: cost, accruedInterest: 0, cost, history };
}

function applyHoldingDay(
  position: SimulatedPosition,
  day: HoldingDay,
  date: CalendarDate,
  ledger: CashLedger,
): void {
  const { holding } = position;
  const entry = { date, holding, currency: holding.currency };
  const trade = { ...entry, amount: -day.tradedValue, quantity: Math.abs(day.tradedQuantity) };
  if (day.tradedQuantity > 0) {
    ledger.addEntry({ ...trade, type: 'buy' });
    position.cost += day.tradedValue;
  }
  if (day.tradedQuantity < 0) {
    ledger.addEntry({ ...trade, type: 'sell' });
    position.cost *= day.marketValue / (day.marketValue - day.tradedValue);
  }
  if (day.income > 0) {
    ledger.addEntry({
      ...entry,
      type: holding.priceUnit === 'percent' ? 'coupon' : 'dividend',
      amount: day.income,
    });
  }
  position.marketValue = day.marketValue;
  position.accruedInterest = day.accruedInterest;
}

function isFeeDay(date: CalendarDate, previousDate: CalendarDate = date): boolean {
  const month = date.slice(5, 7);
  return FEE_MONTHS.includes(month) && month !== previousDate.slice(5, 7);
}

/** Plays the portfolio's history forwards, so that its positions, transactions and snapshots agree. */
export function simulatePortfolio(definition: PortfolioDefinition, today: CalendarDate): SimulatedPortfolio {
  const dates = listBusinessDays(addCalendarMonths(today, -definition.historyMonthCount), today);
  const positions = definition.holdings.map((holding) => openPosition(holding, dates, today));
  const ledger = new CashLedger(definition);

  const snapshots = dates.map((date, dayIndex) => {
    let investedValue = 0;
    for (const position of positions) {
      const day = position.history[dayIndex];
      if (day) applyHoldingDay(position, day, date, ledger);
      investedValue += ledger.convertToBase(
        position.marketValue + position.accruedInterest,
        position.holding.currency,
      );
    }
    if (isFeeDay(date, dates[dayIndex - 1])) {
      const amount = (-(investedValue + ledger.getTotalInBase()) * definition.annualFeePercent) / 100 / 4;
      const description = definition.mandate === 'execution' ? 'Custody fee' : 'Management fee';
      ledger.addEntry({ date, type: 'fee', amount, currency: definition.baseCurrency, description });
    }
    ledger.rebalanceCurrencies(date);
    const netFlows = ledger.transferToTarget(date);
    return { date, value: investedValue + ledger.getTotalInBase(), netFlows };
  });
  return { ...definition, positions, ledger, snapshots };
}
