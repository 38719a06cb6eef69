import {
  FIXED_POINT_ONE,
  parseFixedPoint,
  roundFixedPoint,
  type FixedPoint,
} from '../../money/fixedPoint.js';

const SHARE_DECIMAL_PLACES = 1;
const GAIN_DECIMAL_PLACES = 2;
const ONE_HUNDRED = 100n * FIXED_POINT_ONE;

function calculatePercent(part: string, whole: FixedPoint, decimalPlaces: number): string | null {
  return whole > 0n ? roundFixedPoint((parseFixedPoint(part) * ONE_HUNDRED) / whole, decimalPlaces) : null;
}

/** A total that is unknown, zero or negative has no shares. */
export function calculateSharePercent(value: string | null, total: string | null): string | null {
  if (value === null || total === null) return null;
  return calculatePercent(value, parseFixedPoint(total), SHARE_DECIMAL_PLACES);
}

/** Returns 100.0 less the sum of `percents`. */
export function calculateRemainingPercent(percents: string[]): string {
  const remainder = percents.reduce((rest, percent) => rest - parseFixedPoint(percent), ONE_HUNDRED);
  return roundFixedPoint(remainder, SHARE_DECIMAL_PLACES);
}

/** The cost of a short position is negative, so its magnitude keeps the percentage's sign that of the gain. */
export function calculateGainPercent(gain: string, cost: string): string | null {
  const signedCost = parseFixedPoint(cost);
  return calculatePercent(gain, signedCost < 0n ? -signedCost : signedCost, GAIN_DECIMAL_PLACES);
}
