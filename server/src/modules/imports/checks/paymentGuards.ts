import type { RowCheck } from './runRowChecks.js';

function buildOpenPaymentMessageSql(accountIdSql: string): string {
  return `format('account %s changes owner while payment %s is open; %s', ${accountIdSql}, payment.id, CASE
    WHEN payment.execution_date > (SELECT today FROM current_import)
      THEN format('leave the row out until it is due on %s, or ask the client to cancel it', payment.execution_date)
    ELSE 'execute or reject it first'
  END)`;
}

/** No payment may debit another client's account, or be read in another currency. `force` does not apply. */
export const PAYMENT_GUARDS: RowCheck[] = [
  {
    file: 'cash_accounts',
    column: 'currency',
    sql: `
      SELECT resolved.line, resolved.currency, format(
        'currency of an account with payments cannot change from %s; close it and use a new account_id',
        account.currency
      )
      FROM resolved_cash_accounts AS resolved
      JOIN cash_accounts AS account USING (external_id)
      WHERE account.currency <> resolved.currency
        AND EXISTS (SELECT FROM payments WHERE cash_account_id = account.id AND status <> 'draft')`,
  },
  {
    file: 'cash_accounts',
    column: 'portfolio_id',
    sql: `
      SELECT staged.line, staged.portfolio_id, ${buildOpenPaymentMessageSql('staged.account_id')}
      FROM owner_changes AS change
      JOIN staged_cash_accounts AS staged ON staged.account_id = change.external_id
      JOIN payments AS payment ON payment.cash_account_id = change.id
      WHERE change.subject = 'cash_account' AND payment.is_open`,
  },
  {
    file: 'portfolios',
    column: 'client_number',
    sql: `
      SELECT staged.line, staged.client_number, ${buildOpenPaymentMessageSql('account.external_id')}
      FROM owner_changes AS change
      JOIN staged_portfolios AS staged ON staged.portfolio_id = change.external_id
      JOIN cash_accounts AS account ON account.portfolio_id = change.id
      JOIN payments AS payment ON payment.cash_account_id = account.id
      WHERE change.subject = 'portfolio' AND payment.is_open`,
  },
];
