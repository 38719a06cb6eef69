import type { ImportFileName } from '../importTypes.js';
import type { RowCheck } from './runRowChecks.js';

const DATE_LIMIT_COLUMNS = { businessDate: 'business_date', today: 'today' };

function createDateLimitCheck(
  file: ImportFileName,
  column: string,
  limit: keyof typeof DATE_LIMIT_COLUMNS,
): RowCheck {
  const limitSql = `(SELECT ${DATE_LIMIT_COLUMNS[limit]} FROM current_import)`;
  const sql = `
    SELECT line, ${column}, format('${column} is after ${limit}=%s (a date such as 06/04/2026 is read day first)', ${limitSql})
    FROM staged_${file}
    WHERE ${column} > ${limitSql}`;
  return { file, column, sql };
}

export const VALUE_CHECKS: RowCheck[] = [
  createDateLimitCheck('positions', 'price_date', 'businessDate'),
  createDateLimitCheck('snapshots', 'date', 'businessDate'),
  createDateLimitCheck('transactions', 'trade_date', 'today'),
  createDateLimitCheck('fx_rates', 'date', 'today'),
  createDateLimitCheck('ecb_rates', 'date', 'today'),
  {
    file: 'transactions',
    column: 'amount',
    sql: `
      SELECT line, amount,
        'amount must be positive for a deposit and negative for a withdrawal; a reversal takes the opposite type'
      FROM staged_transactions
      WHERE NOT is_cancelled AND ((type = 'deposit' AND amount < 0) OR (type = 'withdrawal' AND amount > 0))`,
  },
  {
    file: 'fx_rates',
    column: 'per_eur',
    sql: `
      SELECT line, per_eur, 'per_eur is the price of one euro, so it must be 1 for EUR'
      FROM staged_fx_rates
      WHERE currency = 'EUR' AND per_eur <> 1`,
  },
  {
    file: 'fx_rates',
    column: 'per_eur',
    sql: `
      SELECT rate.line, rate.per_eur, format('per_eur differs from %s on line %s of ecb_rates', ecb.per_eur, ecb.line)
      FROM staged_fx_rates AS rate
      JOIN staged_ecb_rates AS ecb USING (currency, date)
      WHERE rate.per_eur <> ecb.per_eur`,
  },
];
