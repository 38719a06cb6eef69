import Big, { type BigConstructor } from 'big.js';

/** Returns a Big whose quotients are rounded half up, once, to `decimalPlaces`. */
function createRoundingBig(decimalPlaces: number): BigConstructor {
  const RoundingBig = Big();
  RoundingBig.DP = decimalPlaces;
  RoundingBig.RM = Big.roundHalfUp;
  return RoundingBig;
}

const ShareBig = createRoundingBig(1);
const GainBig = createRoundingBig(2);

/** Returns the percentage to one decimal place. A total that is unknown, zero or negative has no shares. */
export function calculateSharePercent(value: string | null, total: string | null): string | null {
  if (value === null || total === null || new Big(total).lte(0)) return null;
  return new ShareBig(value).times(100).div(total).toFixed(ShareBig.DP);
}

/** Returns 100.0 less the sum of `percents`. */
export function calculateRemainingPercent(percents: string[]): string {
  return percents.reduce((remainder, percent) => remainder.minus(percent), new Big(100)).toFixed(ShareBig.DP);
}

/** The cost of a short position is negative, so its magnitude keeps the percentage's sign that of the gain. */
export function calculateGainPercent(gain: string, cost: string): string | null {
  const costMagnitude = new Big(cost).abs();
  return costMagnitude.eq(0) ? null : new GainBig(gain).times(100).div(costMagnitude).toFixed(GainBig.DP);
}
