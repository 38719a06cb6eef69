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
       SELECT booking.type = 'fee' AS is_fee, convert_amount(booking.amount, from_per_eur, to_per_eur) AS amount
       FROM json_to_recordset($1) AS range ("portfolioId" uuid, "openingDate" date, "closingDate" date)
       JOIN transactions AS booking
         ON booking.portfolio_id = range."portfolioId"
         AND booking.booking_date > range."openingDate"
         AND booking.booking_date <= range."closingDate"
       LEFT JOIN LATERAL find_cross_rate(booking.currency, $2, booking.booking_date) ON true
       WHERE booking.type IN ('dividend', 'coupon', 'fee') AND NOT booking.is_cancelled
     )
     SELECT
       (SELECT complete_total(sum(amount), every(amount IS NOT NULL)) FROM bookings WHERE NOT is_fee) AS income,
       (SELECT complete_total(sum(amount), every(amount IS NOT NULL)) FROM bookings WHERE is_fee) AS fees`,
    [JSON.stringify(ranges), currency],
  );
}
