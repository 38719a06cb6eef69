import type { Transaction } from '../../database/runInTransaction.js';
import type { Schemas } from '../../http/apiTypes.js';
import { roundDecimal, roundMoney } from '../../money/rounding.js';

type PortfolioMove = Schemas['PortfolioMove'];

const MAX_MOVE_COUNT = 10;
const PERCENT_DECIMAL_PLACES = 2;

/** Ranks by percentage, since ranking by amount would list the largest portfolios every night. */
const LARGEST_MOVES_SQL = `
  WITH move AS (
    SELECT
      portfolio.external_id, portfolio.name, portfolio.user_id, portfolio.base_currency,
      previous.value_base AS value_before, latest.value_base AS value_after,
      100 * (latest.value_base - previous.value_base) / nullif(abs(previous.value_base), 0) AS change_percent
    FROM portfolios AS portfolio
    LEFT JOIN previous_portfolios AS previous USING (id, base_currency)
    CROSS JOIN LATERAL (
      SELECT value_base FROM valuation_snapshots WHERE portfolio_id = portfolio.id ORDER BY date DESC LIMIT 1
    ) AS latest
    WHERE portfolio.id IN (SELECT portfolio_id FROM changed_histories)
      AND latest.value_base IS DISTINCT FROM previous.value_base
  )
  SELECT
    move.external_id AS "portfolioId", move.name, client.client_number AS "clientNumber",
    move.base_currency AS currency, value_before AS "valueBefore", value_after AS "valueAfter",
    change_percent AS "changePercent"
  FROM move
  JOIN users AS client ON client.id = move.user_id
  -- A portfolio that gains its first value ranks with one that loses all of it.
  ORDER BY coalesce(abs(change_percent), 100) DESC, abs(value_after) DESC, move.external_id
  LIMIT ${MAX_MOVE_COUNT}`;

export async function listLargestMoves(transaction: Transaction): Promise<PortfolioMove[]> {
  const { rows } = await transaction.query<PortfolioMove>(LARGEST_MOVES_SQL);
  return rows.map((move) => ({
    ...move,
    valueBefore: move.valueBefore && roundMoney(move.valueBefore, move.currency),
    valueAfter: roundMoney(move.valueAfter, move.currency),
    changePercent: move.changePercent && roundDecimal(move.changePercent, PERCENT_DECIMAL_PLACES),
  }));
}
