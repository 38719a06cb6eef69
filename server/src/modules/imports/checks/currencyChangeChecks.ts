import type { RowCheck } from './runRowChecks.js';

/** A stored amount has no currency of its own, so a currency changes only together with every amount in it. */
export const CURRENCY_CHANGE_CHECKS: RowCheck[] = [
  {
    file: 'portfolios',
    column: 'base_currency',
    sql: `
      SELECT staged.line, staged.base_currency, format(
        'base_currency changes from %s; send the supplied snapshots from %s to %s again, in the new currency',
        portfolio.base_currency, min(snapshot.date), max(snapshot.date)
      )
      FROM staged_portfolios AS staged
      JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
      -- OFFSET 0 keeps this as a lookup for the changed portfolios, not a scan of every snapshot.
      CROSS JOIN LATERAL (
        SELECT date
        FROM valuation_snapshots
        WHERE portfolio_id = portfolio.id AND NOT is_derived AND portfolio.base_currency <> staged.base_currency
        OFFSET 0
      ) AS snapshot
      WHERE NOT EXISTS (SELECT FROM staged_snapshots WHERE portfolio_id = staged.portfolio_id AND date = snapshot.date)
      GROUP BY staged.line, staged.base_currency, portfolio.base_currency`,
  },
  {
    file: 'instruments',
    column: 'currency',
    sql: `
      WITH changed AS (
        SELECT staged.line, staged.currency, instrument.id, instrument.currency AS previous_currency
        FROM staged_instruments AS staged
        JOIN instruments AS instrument ON instrument.external_id = staged.instrument_id
        WHERE instrument.currency <> staged.currency
      )
      SELECT changed.line, changed.currency, format(
        'currency changes from %s; send the positions of portfolio %s, which holds the instrument, with it',
        changed.previous_currency, portfolio.external_id
      )
      FROM changed
      JOIN positions AS position ON position.instrument_id = changed.id
      JOIN portfolios AS portfolio ON portfolio.id = position.portfolio_id
      WHERE NOT EXISTS (SELECT FROM staged_positions WHERE portfolio_id = portfolio.external_id)
        -- Skips the joins when no currency changes.
        AND EXISTS (SELECT FROM changed)`,
  },
];
