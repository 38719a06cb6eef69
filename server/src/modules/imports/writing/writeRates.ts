import type { CalendarDate } from '../../../calendar/calendarDates.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { mergeRows } from './mergeRows.js';

interface RateChanges {
  counts: Record<'fx_rates' | 'ecb_rates', ChangeCounts>;
  firstChangedDate: CalendarDate | null;
}

/** Per currency, the dates that a new or corrected rate serves: until the next stored rate. */
const CHANGED_RATE_PERIODS_SQL = `
  WITH staged AS (
    SELECT currency, date, per_eur FROM staged_fx_rates
    UNION ALL
    SELECT currency, date, per_eur FROM staged_ecb_rates
  ),
  changed AS (
    SELECT currency, min(date) AS first_date, max(date) AS last_date
    FROM staged
    LEFT JOIN fx_rates AS stored USING (currency, date)
    WHERE staged.per_eur IS DISTINCT FROM stored.per_eur
    GROUP BY currency
  )
  SELECT currency, daterange(
    first_date,
    (SELECT min(date) FROM fx_rates WHERE currency = changed.currency AND date > changed.last_date)
  ) AS period
  FROM changed`;

function mergeRates(transaction: Transaction, sourceTable: string): Promise<ChangeCounts> {
  return mergeRows(transaction, {
    targetTable: 'fx_rates',
    sourceTable,
    keyColumns: ['currency', 'date'],
    valueColumns: ['per_eur'],
  });
}

/** Writes both rate files, and leaves what changed in `changed_rate_periods`. */
export async function writeRates(transaction: Transaction): Promise<RateChanges> {
  // EUR is 1 on every date and has no stored rate.
  await transaction.query(`
    DELETE FROM staged_fx_rates WHERE currency = 'EUR';
    DELETE FROM staged_ecb_rates WHERE currency = 'EUR'`);
  await createTemporaryTable(transaction, 'changed_rate_periods', CHANGED_RATE_PERIODS_SQL);
  const counts = {
    fx_rates: await mergeRates(transaction, 'staged_fx_rates'),
    ecb_rates: await mergeRates(transaction, 'staged_ecb_rates'),
  };
  const { rows } = await transaction.query<{ date: CalendarDate | null }>(
    'SELECT min(lower(period)) AS date FROM changed_rate_periods',
  );
  return { counts, firstChangedDate: rows[0]?.date ?? null };
}
