import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRow, type Database } from '../../database/queries.js';
import type { IncomeAndFees } from './changeBreakdown.js';

/** The bookings that are in a portfolio's snapshot of `closingDate` but not in that of `openingDate`. */
export interface BookingRange {
  portfolioId: string;
  openingDate: CalendarDate;
  closingDate: CalendarDate;
}

/** Sums dividends and coupons, and fees, converting each at the rate of its booking date. */
export function sumIncomeAndFees(
  database: Database,
  ranges: BookingRange[],
  currency: string,
): Promise<IncomeAndFees> {
  return queryRow<IncomeAndFees>(
    database,
    `WITH bookings AS MATERIALIZED (
       SELECT is_fee, convert_amount(amount, from_per_eur, to_per_eur) AS amount
       FROM json_to_recordset($1) AS range ("portfolioId" uuid, "openingDate" date, "closingDate" date)
       CROSS JOIN LATERAL (
         SELECT type = 'fee' AS is_fee, booking_date, currency, sum(amount) AS amount
         FROM transactions
         WHERE portfolio_id = "portfolioId" AND booking_date > "openingDate" AND booking_date <= "closingDate"
           AND type IN ('dividend', 'coupon', 'fee') AND NOT is_cancelled
         GROUP BY type, booking_date, currency
       ) AS daily_total
       LEFT JOIN LATERAL find_cross_rate(currency, $2, booking_date) ON true
     )
     SELECT
       (SELECT complete_total(sum(amount), every(amount IS NOT NULL)) FROM bookings WHERE NOT is_fee) AS income,
       (SELECT complete_total(sum(amount), every(amount IS NOT NULL)) FROM bookings WHERE is_fee) AS fees`,
    [JSON.stringify(ranges), currency],
  );
}
