import Big, { type BigSource } from 'big.js';

import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryOptionalRow, type Database } from '../../database/queries.js';
import { isStale } from './staleness.js';

export interface CrossRate {
  fromPerEur: string;
  toPerEur: string;
  /** The date of the older of the two rates. */
  rateDate: CalendarDate;
  isStale: boolean;
}

/** Returns the latest rates on or before `onDate`, or undefined when either currency has none. */
export async function findCrossRate(
  database: Database,
  fromCurrency: string,
  toCurrency: string,
  onDate: CalendarDate,
): Promise<CrossRate | undefined> {
  const rate = await queryOptionalRow<Omit<CrossRate, 'isStale'>>(
    database,
    `SELECT from_per_eur AS "fromPerEur", to_per_eur AS "toPerEur", rate_date AS "rateDate"
     FROM find_cross_rate($1, $2, $3)`,
    [fromCurrency, toCurrency, onDate],
  );
  return rate && { ...rate, isStale: isStale(rate.rateDate, onDate) };
}

/** Multiplies before it divides, so the cross rate is never rounded. The result has up to 20 decimal places. */
export function convertAmount(amount: BigSource, rate: CrossRate): Big {
  return new Big(amount).times(rate.toPerEur).div(rate.fromPerEur);
}
