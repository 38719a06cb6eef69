import { queryRow, type Database } from '../../database/queries.js';
import type { ReportScope } from './reportScope.js';

/** Materialising the parameters hides their values from the planner, so it plans a report once and reuses the plan. */
const SCOPE_TABLES_SQL = `
  scope AS MATERIALIZED (
    SELECT $1::uuid AS user_id, $2::uuid AS portfolio_id, $3::text AS reporting_currency, $4::date AS today,
      $5::date AS history_start_date, $6::uuid AS instrument_id
  ),
  scoped_portfolios AS (
    SELECT portfolio.*, is_open(portfolio.closed_date, scope.today) AS is_open
    FROM scope
    JOIN portfolios AS portfolio USING (user_id)
    WHERE scope.portfolio_id IS NULL OR portfolio.id = scope.portfolio_id
  )`;

interface ReportFilters {
  historyStartDate?: string | null;
  instrumentId?: string;
}

type ReportQuery<Rows> = (database: Database, scope: ReportScope, filters?: ReportFilters) => Promise<Rows>;

/**
 * Combines queries into one statement, which takes one round trip and reads one state of the database. Each query
 * may use `scope`, `scoped_portfolios` and the CTEs in `tablesSql`. Rows travel as JSON, so a query must cast
 * every `numeric` to text, or it would be read as a float.
 */
export function defineReportQuery<Rows extends Record<keyof Rows, object[]>>(
  tablesSql: string[],
  sqlByName: Record<keyof Rows, string>,
): ReportQuery<Rows> {
  const columns = Object.entries<string>(sqlByName).map(
    ([name, sql]) => `(SELECT coalesce(json_agg(result), '[]') FROM (${sql}) AS result) AS "${name}"`,
  );
  const sql = `WITH ${[SCOPE_TABLES_SQL, ...tablesSql].join(',')} SELECT ${columns.join(',')}`;
  return (
    database,
    { userId, portfolioId, reportingCurrency, today },
    { historyStartDate, instrumentId } = {},
  ) =>
    queryRow<Rows>(database, sql, [
      userId,
      portfolioId,
      reportingCurrency,
      today,
      historyStartDate,
      instrumentId,
    ]);
}
