import {
  HISTORY_SQL_BY_NAME,
  HISTORY_TABLES_SQL,
  type HistoryRows,
} from '../performance/historyRepository.js';
import { MATURITIES_SQL, MATURITY_TABLES_SQL, type MaturityRow } from '../portfolios/maturityRepository.js';
import {
  OPEN_PORTFOLIOS_SQL,
  VALUED_HOLDINGS_TABLES_SQL,
  type Portfolio,
} from '../portfolios/portfolioRepository.js';
import { TOTALS_SQL, type TotalsRow } from '../portfolios/totalsRepository.js';
import { defineReportQuery } from '../reports/reportQuery.js';

const NEXT_MATURITY_COUNT = 3;

interface DashboardRows extends HistoryRows {
  users: [{ fullName: string }];
  portfolios: Portfolio[];
  totals: TotalsRow[];
  maturities: MaturityRow[];
}

export const queryDashboard = defineReportQuery<DashboardRows>(
  [VALUED_HOLDINGS_TABLES_SQL, MATURITY_TABLES_SQL, HISTORY_TABLES_SQL],
  {
    ...HISTORY_SQL_BY_NAME,
    users: 'SELECT full_name AS "fullName" FROM users WHERE id = (SELECT user_id FROM scope)',
    portfolios: OPEN_PORTFOLIOS_SQL,
    totals: TOTALS_SQL,
    maturities: `${MATURITIES_SQL} LIMIT ${NEXT_MATURITY_COUNT}`,
  },
);
