import type { Transaction } from '../../database/runInTransaction.js';
import { createTemporaryTable } from './temporaryTables.js';

const PREVIOUS_STATE_SQL_BY_TABLE_NAME = {
  // Each portfolio with its latest business date and snapshot.
  previous_portfolios: `
    WITH cash AS (SELECT portfolio_id, max(business_date) AS business_date FROM cash_accounts GROUP BY portfolio_id)
    SELECT
      portfolio.id, portfolio.user_id, portfolio.base_currency,
      greatest(portfolio.positions_business_date, cash.business_date) AS business_date,
      latest.date AS snapshot_date, latest.value_base
    FROM portfolios AS portfolio
    LEFT JOIN cash ON cash.portfolio_id = portfolio.id
    LEFT JOIN LATERAL (
      SELECT date, value_base FROM valuation_snapshots WHERE portfolio_id = portfolio.id ORDER BY date DESC LIMIT 1
    ) AS latest ON true`,
  new_portfolios: 'SELECT portfolio_id FROM staged_portfolios EXCEPT SELECT external_id FROM portfolios',
  new_instruments: 'SELECT instrument_id FROM staged_instruments EXCEPT SELECT external_id FROM instruments',
};

/** The staged rows with this database's IDs and column names. A view is dropped with its staging table. */
const RESOLVED_VIEWS_SQL = `
  CREATE TEMPORARY VIEW resolved_positions AS
  SELECT
    line, portfolio.id AS portfolio_id, instrument.id AS instrument_id, instrument.currency,
    quantity, price, price_date, market_value_local, cost_local, accrued_interest
  FROM staged_positions AS staged
  JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
  JOIN instruments AS instrument ON instrument.external_id = staged.instrument_id;

  CREATE TEMPORARY VIEW resolved_cash_accounts AS
  SELECT
    line, account_id AS external_id, portfolio.id AS portfolio_id, currency, ledger_balance AS imported_balance,
    reserved_amount, iban_or_account, staged.closed_date, business_date, extracted_at
  FROM staged_cash_accounts AS staged
  JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
  CROSS JOIN current_import;

  CREATE TEMPORARY VIEW resolved_transactions AS
  SELECT
    line, transaction_id AS external_id, portfolio.id AS portfolio_id, instrument.id AS instrument_id, type,
    trade_date, value_date, coalesce(booking_date, trade_date) AS booking_date, quantity, amount,
    staged.currency, description, is_cancelled, sequence_number AS first_import_number
  FROM staged_transactions AS staged
  JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
  LEFT JOIN instruments AS instrument ON instrument.external_id = staged.instrument_id
  CROSS JOIN current_import;

  CREATE TEMPORARY VIEW resolved_snapshots AS
  SELECT line, portfolio.id AS portfolio_id, base_currency, date, value_base, net_flows_base
  FROM staged_snapshots AS staged
  JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id`;

const COMPARISON_SQL_BY_TABLE_NAME = {
  // The portfolios that the positions file names.
  position_portfolios: `
    SELECT portfolio.id, named.first_line
    FROM (SELECT portfolio_id, min(line) AS first_line FROM staged_positions GROUP BY portfolio_id) AS named
    JOIN portfolios AS portfolio ON portfolio.external_id = named.portfolio_id`,

  omitted_positions: `
    SELECT position.portfolio_id, position.instrument_id
    FROM position_portfolios AS portfolio
    JOIN positions AS position ON position.portfolio_id = portfolio.id
    WHERE NOT EXISTS (
      SELECT FROM resolved_positions WHERE portfolio_id = position.portfolio_id AND instrument_id = position.instrument_id
    )`,

  // The portfolios whose base currency changes.
  rebased_portfolios: `
    SELECT id
    FROM portfolios AS portfolio
    JOIN previous_portfolios AS previous USING (id)
    WHERE portfolio.base_currency <> previous.base_currency`,

  // An account that changes owner only because its portfolio does is not listed separately.
  owner_changes: `
    SELECT 'portfolio' AS subject, id, external_id, previous.user_id AS previous_user_id, portfolio.user_id
    FROM portfolios AS portfolio
    JOIN previous_portfolios AS previous USING (id)
    WHERE portfolio.user_id <> previous.user_id
    UNION ALL
    SELECT 'cash_account', account.id, account.external_id, previous.user_id, portfolio.user_id
    FROM resolved_cash_accounts AS resolved
    JOIN cash_accounts AS account USING (external_id)
    JOIN previous_portfolios AS previous ON previous.id = account.portfolio_id
    JOIN portfolios AS portfolio ON portfolio.id = resolved.portfolio_id
    WHERE portfolio.id <> previous.id AND portfolio.user_id <> previous.user_id`,
};

async function createTemporaryTables(
  transaction: Transaction,
  sqlByTableName: Record<string, string>,
): Promise<void> {
  for (const [tableName, sql] of Object.entries(sqlByTableName)) {
    await createTemporaryTable(transaction, tableName, sql);
  }
}

/** Keeps what later steps need to know about the portfolios and instruments before they are written. */
export async function capturePreviousState(transaction: Transaction): Promise<void> {
  await createTemporaryTables(transaction, PREVIOUS_STATE_SQL_BY_TABLE_NAME);
}

/** Relates the staged rows to the stored ones. Portfolios and instruments must have been written. */
export async function resolveStagedRows(transaction: Transaction): Promise<void> {
  await transaction.query(RESOLVED_VIEWS_SQL);
  await createTemporaryTables(transaction, COMPARISON_SQL_BY_TABLE_NAME);
}
