import type { CalendarDate } from '../../../calendar/calendarDates.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { ApiError } from '../../../http/ApiError.js';

export interface CashBalance {
  id: string;
  portfolioName: string;
  currency: string;
  ibanOrAccount: string;
  ledgerBalance: string;
  reservedAmount: string;
  openPaymentsAmount: string;
}

/** One statement reads the ledger and the open payments, so a payment that executes meanwhile counts once. */
const SELECT_CLIENT_BALANCES = `
  SELECT
    account.id,
    portfolio.name AS "portfolioName",
    account.currency,
    account.iban_or_account AS "ibanOrAccount",
    account.ledger_balance AS "ledgerBalance",
    account.reserved_amount AS "reservedAmount",
    (
      SELECT coalesce(sum(payment.debit_amount), 0)
      FROM payments AS payment
      WHERE payment.cash_account_id = account.id AND payment.is_open
    ) AS "openPaymentsAmount"
  FROM cash_account_balances AS account
  JOIN portfolios AS portfolio ON portfolio.id = account.portfolio_id
  WHERE portfolio.user_id = $1 AND least(portfolio.closed_date, account.closed_date, 'infinity') > $2`;

export function listCashBalances(
  database: Database,
  userId: string,
  today: CalendarDate,
): Promise<CashBalance[]> {
  return queryRows<CashBalance>(
    database,
    `${SELECT_CLIENT_BALANCES}
     ORDER BY account.currency <> 'GBP', account.currency, "ledgerBalance" DESC, account.id`,
    [userId, today],
  );
}

function findCashBalance(
  database: Database,
  userId: string,
  cashAccountId: string,
  today: CalendarDate,
): Promise<CashBalance | undefined> {
  return queryOptionalRow<CashBalance>(database, `${SELECT_CLIENT_BALANCES} AND account.id = $3`, [
    userId,
    today,
    cashAccountId,
  ]);
}

export async function getCashBalance(
  database: Database,
  userId: string,
  cashAccountId: string,
  today: CalendarDate,
): Promise<CashBalance> {
  const account = await findCashBalance(database, userId, cashAccountId, today);
  if (!account) throw new ApiError('not_found', `cashAccountId=${cashAccountId} was not found`);
  return account;
}

/**
 * Serialises the submissions on an account. Returns undefined if it has closed or changed owner.
 * The balance needs a statement of its own: one that waited for the lock keeps the snapshot from before the
 * wait, and would miss the payment that the lock's previous holder submitted.
 */
export async function lockCashBalance(
  transaction: Transaction,
  userId: string,
  cashAccountId: string,
  today: CalendarDate,
): Promise<CashBalance | undefined> {
  await executeStatement(transaction, 'SELECT FROM cash_accounts WHERE id = $1 FOR NO KEY UPDATE', [
    cashAccountId,
  ]);
  return findCashBalance(transaction, userId, cashAccountId, today);
}
