import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRows, type Database } from '../../database/queries.js';
import { isStale } from './staleness.js';

const DEFAULT_CURRENCY = 'GBP';

/** The ECB's history holds withdrawn currencies such as CYP, whose rates end long before the others. */
const MAX_REPORTING_RATE_LAG_DAYS = 90;

interface LatestRate {
  currency: string;
  rateDate: CalendarDate;
  /** The days between `rateDate` and the latest rate of any currency. */
  lagDays: number;
}

/** Steps backwards through the primary key, reading one row per currency. */
function listLatestRates(database: Database): Promise<LatestRate[]> {
  return queryRows<LatestRate>(
    database,
    `WITH RECURSIVE quoted_currencies AS (
       (SELECT currency, date FROM fx_rates ORDER BY currency DESC, date DESC LIMIT 1)
       UNION ALL
       SELECT previous.currency, previous.date
       FROM quoted_currencies
       CROSS JOIN LATERAL (
         SELECT currency, date
         FROM fx_rates
         WHERE currency < quoted_currencies.currency
         ORDER BY currency DESC, date DESC
         LIMIT 1
       ) AS previous
     ),
     currencies AS (
       SELECT currency::text, date FROM quoted_currencies
       UNION ALL
       SELECT 'EUR', max(date) FROM quoted_currencies HAVING count(*) > 0
     )
     SELECT currency, date AS "rateDate", max(date) OVER () - date AS "lagDays"
     FROM currencies
     ORDER BY currency`,
  );
}

/** Keeps each of `currencies` whose rates go back far enough to convert every open holding of the user. */
async function filterValuationCurrencies(
  database: Database,
  userId: string,
  today: CalendarDate,
  currencies: string[],
): Promise<string[]> {
  const rows = await queryRows<{ currency: string }>(
    database,
    `WITH held_currencies AS MATERIALIZED (
       SELECT held.currency, min(held.date) AS oldest_date
       FROM portfolios AS portfolio
       CROSS JOIN LATERAL (
         SELECT DISTINCT currency, valuation_date AS date
         FROM holdings
         WHERE portfolio_id = portfolio.id AND is_open(closed_date, $2)
       ) AS held
       WHERE portfolio.user_id = $1 AND is_open(portfolio.closed_date, $2)
       GROUP BY held.currency
     )
     SELECT candidate.currency
     FROM unnest($3::text[]) AS candidate (currency)
     WHERE NOT EXISTS (
       SELECT
       FROM held_currencies AS held
       LEFT JOIN LATERAL find_cross_rate(held.currency, candidate.currency, held.oldest_date) AS rate ON true
       WHERE rate.rate_date IS NULL
     )
     ORDER BY candidate.currency`,
    [userId, today, currencies],
  );
  return rows.map(({ currency }) => currency);
}

function listWithDefaultFirst(currencies: string[]): string[] {
  return [...new Set([DEFAULT_CURRENCY, ...currencies])];
}

/** Returns GBP, then the still quoted currencies that can value the user's holdings, in alphabetical order. */
export async function listReportingCurrencies(
  database: Database,
  userId: string,
  today: CalendarDate,
): Promise<string[]> {
  const rates = await listLatestRates(database);
  const quotedCurrencies = rates
    .filter(({ lagDays }) => lagDays <= MAX_REPORTING_RATE_LAG_DAYS)
    .map(({ currency }) => currency);
  return listWithDefaultFirst(await filterValuationCurrencies(database, userId, today, quotedCurrencies));
}

/** Returns GBP, then the currencies with a fresh rate on `today`, in alphabetical order. */
export async function listPaymentCurrencies(database: Database, today: CalendarDate): Promise<string[]> {
  const rates = await listLatestRates(database);
  const freshRates = rates.filter(({ rateDate }) => !isStale(rateDate, today));
  return listWithDefaultFirst(freshRates.map(({ currency }) => currency));
}
