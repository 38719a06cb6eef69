import { FIXED_POINT_ONE, roundFixedPoint } from '../../money/fixedPoint.js';
import { hasKnownValue, type DailyValue, type KnownDailyValue } from './dailyValues.js';

const RETURN_DECIMAL_PLACES = 2;

/** A growth factor of 1. Its 30 decimal places keep the truncation of each day's quotient out of the result. */
const NO_GROWTH = 10n ** 30n;

/** Omits each day that cancels out of the chain, as b does in (b ÷ a) × (c ÷ b) when it has no flow. */
function omitCancellingDays(days: KnownDailyValue[]): KnownDailyValue[] {
  return days.filter((day, index) => {
    const previousDay = days[index - 1];
    if (!previousDay || index === days.length - 1) return true;
    return day.netFlow !== 0n || day.value <= 0n || previousDay.value <= 0n;
  });
}

/**
 * Chains (value − netFlow) ÷ previous value over every day after the first. A day that starts from zero is
 * skipped. Returns null when a value is unknown, a day starts below zero or a day loses more than 100%.
 */
export function calculateReturnPercent(days: DailyValue[]): string | null {
  if (days.length === 0 || !days.every(hasKnownValue)) return null;
  let growth = NO_GROWTH;
  let previousValue = 0n;
  for (const { value, netFlow } of omitCancellingDays(days)) {
    if (previousValue !== 0n) {
      const valueBeforeFlows = value - netFlow;
      if (previousValue < 0n || valueBeforeFlows < 0n) return null;
      growth = (growth * valueBeforeFlows) / previousValue;
    }
    previousValue = value;
  }
  return roundFixedPoint(((growth - NO_GROWTH) * 100n * FIXED_POINT_ONE) / NO_GROWTH, RETURN_DECIMAL_PLACES);
}
