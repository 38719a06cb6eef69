import type { ImportFileName } from '../importTypes.js';
import type { RowCheck } from './runRowChecks.js';

/** `loadedSql` selects a line, its ID, its portfolio, and the business date and extraction time now loaded. */
function createAgeGuard(file: ImportFileName, column: string, loadedSql: string): RowCheck {
  const sql = `
    SELECT loaded.line, loaded.external_id, CASE
      WHEN current_import.business_date < latest.business_date
        THEN format('businessDate=%s is older than the loaded %s', current_import.business_date, latest.business_date)
      ELSE format('extractedAt is older than the loaded %s UTC', loaded.extracted_at AT TIME ZONE 'UTC')
    END
    FROM (${loadedSql}) AS loaded (line, external_id, portfolio_id, business_date, extracted_at)
    LEFT JOIN previous_portfolios AS previous ON previous.id = loaded.portfolio_id
    CROSS JOIN LATERAL (SELECT greatest(loaded.business_date, previous.business_date) AS business_date) AS latest
    CROSS JOIN current_import
    WHERE current_import.business_date < latest.business_date OR current_import.extracted_at < loaded.extracted_at`;
  return { file, column, sql };
}

/** Positions and cash never go back in time. */
export const AGE_GUARDS: RowCheck[] = [
  createAgeGuard(
    'positions',
    'portfolio_id',
    `SELECT first_line, external_id, id, positions_business_date, positions_extracted_at
     FROM position_portfolios
     JOIN portfolios USING (id)`,
  ),
  createAgeGuard(
    'cash_accounts',
    'account_id',
    `SELECT line, external_id, resolved.portfolio_id, account.business_date, account.extracted_at
     FROM resolved_cash_accounts AS resolved
     LEFT JOIN cash_accounts AS account USING (external_id)`,
  ),
];

/** Signs of a truncated file or a typing error, which `force` overrides. */
export const OVERRIDABLE_GUARDS: RowCheck[] = [
  {
    file: 'positions',
    column: 'instrument_id',
    sql: `
      SELECT NULL::integer, instrument.external_id, format(
        'position in %s vanishes from portfolio %s with no transaction; the file may be truncated (force overrides)',
        instrument.external_id, portfolio.external_id
      )
      FROM omitted_positions AS omitted
      JOIN portfolios AS portfolio ON portfolio.id = omitted.portfolio_id
      JOIN instruments AS instrument ON instrument.id = omitted.instrument_id
      WHERE NOT EXISTS (
        SELECT
        FROM transactions AS trade
        WHERE trade.portfolio_id = portfolio.id AND trade.instrument_id = instrument.id AND NOT trade.is_cancelled
          AND (
            trade.booking_date > portfolio.positions_business_date
            -- A booking system can keep a sold position until the sale settles.
            OR (trade.type IN ('sell', 'maturity') AND trade.value_date > portfolio.positions_business_date)
            -- The row of a recent trade can arrive after the positions of its day.
            OR (
              trade.first_import_number > portfolio.positions_import_number
              AND greatest(trade.booking_date, trade.value_date) >= portfolio.positions_business_date
            )
          )
      ) AND NOT EXISTS (
        SELECT
        FROM resolved_transactions
        WHERE portfolio_id = portfolio.id AND instrument_id = instrument.id AND type = 'buy' AND is_cancelled
      )`,
  },
  {
    file: 'portfolios',
    column: 'client_number',
    sql: `
      SELECT staged.line, staged.client_number, format(
        'portfolio %s changes owner from client %s to %s (force overrides)',
        staged.portfolio_id, previous_owner.client_number, staged.client_number
      )
      FROM owner_changes AS change
      JOIN staged_portfolios AS staged ON staged.portfolio_id = change.external_id
      JOIN users AS previous_owner ON previous_owner.id = change.previous_user_id
      WHERE change.subject = 'portfolio'`,
  },
  {
    file: 'cash_accounts',
    column: 'portfolio_id',
    sql: `
      SELECT staged.line, staged.portfolio_id, format(
        'account %s changes owner from client %s to %s (force overrides)',
        staged.account_id, previous_owner.client_number, new_owner.client_number
      )
      FROM owner_changes AS change
      JOIN staged_cash_accounts AS staged ON staged.account_id = change.external_id
      JOIN users AS previous_owner ON previous_owner.id = change.previous_user_id
      JOIN users AS new_owner ON new_owner.id = change.user_id
      WHERE change.subject = 'cash_account'`,
  },
];
