import type { CalendarDate } from '../../../calendar/calendarDates.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { mergeRows } from './mergeRows.js';

/** The portfolios whose positions or cash the import loads. */
const LOADED_PORTFOLIOS_SQL = `
  SELECT id FROM position_portfolios
  UNION
  SELECT portfolio_id FROM resolved_cash_accounts
  UNION
  -- The portfolio that an account is leaving.
  SELECT account.portfolio_id FROM cash_accounts AS account JOIN resolved_cash_accounts USING (external_id)`;

/** Each loaded portfolio's value per currency and rate date. Cash accounts have not been written yet. */
const CURRENT_LOCAL_VALUES_SQL = `
  WITH accounts AS (
    SELECT portfolio_id, currency, business_date, imported_balance, closed_date FROM resolved_cash_accounts
    UNION ALL
    SELECT portfolio_id, currency, business_date, imported_balance, closed_date
    FROM cash_accounts
    WHERE NOT EXISTS (SELECT FROM staged_cash_accounts WHERE account_id = external_id)
  ),
  amounts (portfolio_id, currency, rate_date, amount) AS (
    SELECT portfolio_id, currency, price_date, value_local
    FROM position_details
    WHERE portfolio_id IN (SELECT id FROM loaded_portfolios)
    UNION ALL
    SELECT portfolio_id, currency, account.business_date, imported_balance
    FROM accounts AS account
    JOIN portfolios AS portfolio ON portfolio.id = account.portfolio_id
    CROSS JOIN current_import
    WHERE portfolio_id IN (SELECT id FROM loaded_portfolios)
      -- The balance of an account that closes with its portfolio is part of the closure's outflow, not a loss.
      AND (is_open(account.closed_date, current_import.business_date) OR account.closed_date = portfolio.closed_date)
    UNION ALL
    -- Gives a value of 0 to a portfolio that holds nothing.
    SELECT id, base_currency, business_date, 0
    FROM loaded_portfolios
    JOIN portfolios USING (id)
    CROSS JOIN current_import
  )
  SELECT portfolio_id, (SELECT business_date FROM current_import) AS date, currency, rate_date, sum(amount) AS amount
  FROM amounts
  GROUP BY portfolio_id, currency, rate_date`;

/** The stored local values of the snapshots that a changed rate or base currency converts differently. */
const OUTDATED_LOCAL_VALUES_SQL = `
  WITH outdated AS (
    SELECT snapshot.portfolio_id, snapshot.date, snapshot.local_values
    FROM valuation_snapshots AS snapshot
    JOIN portfolios AS portfolio ON portfolio.id = snapshot.portfolio_id
    WHERE snapshot.is_derived AND snapshot.date >= $1 AND EXISTS (
      SELECT
      FROM unnest(snapshot.local_values) AS value
      JOIN changed_rate_periods AS changed ON changed.currency IN (value.currency, portfolio.base_currency)
      WHERE value.currency <> portfolio.base_currency
        AND (changed.period @> value.rate_date OR changed.period @> snapshot.date)
    )
    UNION
    SELECT portfolio_id, date, local_values
    FROM valuation_snapshots
    WHERE is_derived AND portfolio_id IN (SELECT id FROM rebased_portfolios)
  )
  SELECT portfolio_id, date, currency, rate_date, amount FROM outdated, unnest(local_values)`;

function buildTotalSql(fromRateColumn: string, toRateColumn: string): string {
  const convertedAmountSql = `convert_amount(amount, ${fromRateColumn}, ${toRateColumn})`;
  return `complete_total(sum(${convertedAmountSql}), every(${toRateColumn} IS NOT NULL))`;
}

function buildValuationSql(localValuesTable: string): string {
  return `
    WITH amounts AS NOT MATERIALIZED (
      SELECT value.*, portfolio.base_currency
      FROM ${localValuesTable} AS value
      JOIN portfolios AS portfolio ON portfolio.id = value.portfolio_id
    ),
    rates AS MATERIALIZED (
      SELECT
        conversion.*, rate.from_per_eur, rate.to_per_eur,
        day_rate.from_per_eur AS day_from_per_eur, day_rate.to_per_eur AS day_to_per_eur
      FROM (SELECT DISTINCT currency, base_currency, rate_date, date FROM amounts) AS conversion
      CROSS JOIN find_cross_rate(currency, base_currency, conversion.rate_date) AS rate
      LEFT JOIN LATERAL find_cross_rate(currency, base_currency, conversion.date) AS day_rate ON true
    )
    SELECT
      portfolio_id, date, true AS is_derived, 0 AS net_flows_base,
      ${buildTotalSql('from_per_eur', 'to_per_eur')} AS value_base,
      ${buildTotalSql('day_from_per_eur', 'day_to_per_eur')} AS value_base_at_day_rates,
      array_agg((currency, rate_date, amount)::local_value ORDER BY currency, rate_date) AS local_values
    FROM amounts
    LEFT JOIN rates USING (currency, base_currency, rate_date, date)
    GROUP BY portfolio_id, date
    -- A supplied snapshot wins. NOT EXISTS would be planned as a scan of every snapshot.
    HAVING (
      SELECT is_derived FROM valuation_snapshots WHERE portfolio_id = amounts.portfolio_id AND date = amounts.date
    ) IS NOT FALSE`;
}

async function writeValuation(
  transaction: Transaction,
  localValuesTable: string,
  snapshotsTable: string,
): Promise<void> {
  await createTemporaryTable(transaction, snapshotsTable, buildValuationSql(localValuesTable));
  await mergeRows(transaction, {
    targetTable: 'valuation_snapshots',
    sourceTable: snapshotsTable,
    keyColumns: ['portfolio_id', 'date'],
    valueColumns: ['value_base', 'value_base_at_day_rates', 'local_values'],
    insertOnlyColumns: ['is_derived', 'net_flows_base'],
  });
}

/** Converts past derived snapshots again, and leaves them in `revalued_snapshots`. */
export async function revalueDerivedSnapshots(
  transaction: Transaction,
  firstChangedRateDate: CalendarDate | null,
): Promise<void> {
  await createTemporaryTable(transaction, 'outdated_local_values', OUTDATED_LOCAL_VALUES_SQL, [
    firstChangedRateDate,
  ]);
  await writeValuation(transaction, 'outdated_local_values', 'revalued_snapshots');
}

/** Writes the business date's snapshots, and leaves them in `derived_snapshots`. */
export async function writeDerivedSnapshots(transaction: Transaction): Promise<void> {
  await createTemporaryTable(transaction, 'loaded_portfolios', LOADED_PORTFOLIOS_SQL);
  await createTemporaryTable(transaction, 'current_local_values', CURRENT_LOCAL_VALUES_SQL);
  await writeValuation(transaction, 'current_local_values', 'derived_snapshots');
}
