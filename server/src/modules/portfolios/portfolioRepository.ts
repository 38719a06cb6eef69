import { queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';
import { createPortfolioNotFoundError, type ReportScope } from '../performance/reportScope.js';

export interface Portfolio {
  id: string;
  name: string;
  mandate: Schemas['Mandate'];
  baseCurrency: string;
  /** The latest extraction time of its positions and cash. */
  extractedAt: Date | null;
}

export function listOpenPortfolios(
  database: Database,
  { userId, portfolioId, today }: ReportScope,
): Promise<Portfolio[]> {
  return queryRows<Portfolio>(
    database,
    `SELECT id, name, mandate, base_currency AS "baseCurrency",
       greatest(
         positions_extracted_at,
         (SELECT max(extracted_at) FROM cash_accounts WHERE portfolio_id = portfolios.id)
       ) AS "extractedAt"
     FROM portfolios
     WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) AND is_open(closed_date, $3)
     ORDER BY name, external_id`,
    [userId, portfolioId, today],
  );
}

/** Returns the one portfolio that `scope` names. */
export async function getOpenPortfolio(database: Database, scope: ReportScope): Promise<Portfolio> {
  const [portfolio] = await listOpenPortfolios(database, scope);
  if (!portfolio) throw createPortfolioNotFoundError(scope);
  return portfolio;
}
