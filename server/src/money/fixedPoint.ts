/**
 * A decimal number as an integer count of 10⁻¹². A history or a list of holdings takes thousands of divisions, which
 * are far slower with big.js than with native integers.
 */
export type FixedPoint = bigint;

const DECIMAL_PLACES = 12;

export const FIXED_POINT_ONE: FixedPoint = 10n ** BigInt(DECIMAL_PLACES);

/** The value of one unit in the last place of a decimal, indexed by its number of decimal places. */
const LAST_PLACE_UNITS = Array.from(
  { length: DECIMAL_PLACES },
  (_unit, decimalPlaces) => FIXED_POINT_ONE / 10n ** BigInt(decimalPlaces),
);

/** 10⁻⁹. Truncated quotients can leave a sum of exactly half a penny this far below it. */
const TRUNCATION_TOLERANCE: FixedPoint = 1000n;

function getLastPlaceUnit(decimalPlaces: number): FixedPoint {
  return LAST_PLACE_UNITS[decimalPlaces] ?? 1n;
}

/** Parses PostgreSQL's text of a `numeric`, discarding any digits beyond the twelfth decimal place. */
export function parseFixedPoint(decimal: string): FixedPoint {
  const pointIndex = decimal.indexOf('.');
  if (pointIndex === -1) return BigInt(decimal) * FIXED_POINT_ONE;
  const fractionDigits = decimal.slice(pointIndex + 1, pointIndex + 1 + DECIMAL_PLACES);
  return BigInt(decimal.slice(0, pointIndex) + fractionDigits) * getLastPlaceUnit(fractionDigits.length);
}

/** Rounds half up to a decimal string, as `roundDecimal` does. */
export function roundFixedPoint(value: FixedPoint, decimalPlaces: number): string {
  const unit = getLastPlaceUnit(decimalPlaces);
  const unitCount = ((value < 0n ? -value : value) + TRUNCATION_TOLERANCE + unit / 2n) / unit;
  const sign = value < 0n && unitCount > 0n ? '-' : '';
  const digits = unitCount.toString().padStart(decimalPlaces + 1, '0');
  if (decimalPlaces === 0) return sign + digits;
  return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}
