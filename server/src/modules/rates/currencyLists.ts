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

function listWithDefaultFirst(rates: LatestRate[]): string[] {
  return [...new Set([DEFAULT_CURRENCY, ...rates.map(({ currency }) => currency)])];
}

/** Returns GBP, then the currencies that are still quoted, in alphabetical order. */
export async function listReportingCurrencies(database: Database): Promise<string[]> {
  const rates = await listLatestRates(database);
  return listWithDefaultFirst(rates.filter(({ lagDays }) => lagDays <= MAX_REPORTING_RATE_LAG_DAYS));
}

/** Returns GBP, then the currencies with a fresh rate on `today`, in alphabetical order. */
export async function listPaymentCurrencies(database: Database, today: CalendarDate): Promise<string[]> {
  const rates = await listLatestRates(database);
  return listWithDefaultFirst(rates.filter(({ rateDate }) => !isStale(rateDate, today)));
}
