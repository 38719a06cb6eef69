import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { roundMoney } from '../../../money/rounding.js';
import { listPaymentCurrencies } from '../../rates/currencyLists.js';
import { getLatestExecutionDate } from '../paymentRules.js';
import { calculateAvailableCash } from './calculateAvailableCash.js';
import { getCashBalance, listCashBalances } from './cashAccountRepository.js';
import { getAccountEnding } from './getAccountEnding.js';

function listAccountCurrencies(accountCurrency: string, convertibleCurrencies: string[]): string[] {
  if (!convertibleCurrencies.includes(accountCurrency)) return [accountCurrency];
  return [...new Set([accountCurrency, ...convertibleCurrencies])];
}

export async function listCashAccounts(
  { pool, clock }: ServerContext,
  userId: string,
): Promise<Schemas['CashAccountList']> {
  const today = getBankDate(clock.now());
  const [accounts, convertibleCurrencies] = await Promise.all([
    listCashBalances(pool, userId, today),
    listPaymentCurrencies(pool, today),
  ]);
  return {
    items: accounts.map((account) => ({
      id: account.id,
      portfolioName: account.portfolioName,
      currency: account.currency,
      accountEnding: getAccountEnding(account.ibanOrAccount),
      availableCash: calculateAvailableCash(account),
      paymentCurrencies: listAccountCurrencies(account.currency, convertibleCurrencies),
    })),
    earliestExecutionDate: today,
    latestExecutionDate: getLatestExecutionDate(today),
  };
}

export async function getAvailableCash(
  { pool, clock }: ServerContext,
  userId: string,
  cashAccountId: string,
): Promise<Schemas['AvailableCash']> {
  const account = await getCashBalance(pool, userId, cashAccountId, getBankDate(clock.now()));
  const { currency } = account;
  return {
    availableCash: calculateAvailableCash(account),
    currency,
    ledgerBalance: roundMoney(account.ledgerBalance, currency),
    reservedAmount: roundMoney(account.reservedAmount, currency),
    openPaymentsAmount: roundMoney(account.openPaymentsAmount, currency),
  };
}
