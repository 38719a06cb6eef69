import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import { roundMoney } from '../../../src/money/rounding.js';
import { PER_EUR_BY_CURRENCY, type HoldingDefinition, type SeedCurrency } from './holdingDefinitions.js';
import type { PortfolioDefinition } from './portfolioDefinitions.js';

const TRANSFER_STEP = 25_000;

export interface LedgerEntry {
  date: CalendarDate;
  type: 'buy' | 'sell' | 'dividend' | 'coupon' | 'fee' | 'deposit' | 'withdrawal' | 'fx';
  amount: number;
  currency: SeedCurrency;
  holding?: HoldingDefinition;
  quantity?: number;
  description?: string;
}

/** The cash of one simulated portfolio, and the transactions that changed it. */
export class CashLedger {
  readonly entries: LedgerEntry[] = [];
  private readonly balanceByCurrency: Map<SeedCurrency, number>;
  private readonly targetByCurrency: Map<SeedCurrency, number>;
  private readonly baseCurrency: SeedCurrency;

  constructor({ cashAccounts, baseCurrency }: PortfolioDefinition) {
    this.baseCurrency = baseCurrency;
    this.targetByCurrency = new Map(cashAccounts.map((account) => [account.currency, account.targetBalance]));
    this.balanceByCurrency = new Map(this.targetByCurrency);
  }

  getBalance(currency: SeedCurrency): number {
    return this.balanceByCurrency.get(currency) ?? 0;
  }

  convertToBase(amount: number, currency: SeedCurrency): number {
    return (amount * PER_EUR_BY_CURRENCY[this.baseCurrency]) / PER_EUR_BY_CURRENCY[currency];
  }

  getTotalInBase(): number {
    return [...this.balanceByCurrency].reduce(
      (total, [currency, balance]) => total + this.convertToBase(balance, currency),
      0,
    );
  }

  addEntry(entry: LedgerEntry): void {
    const amount = Number(roundMoney(entry.amount, entry.currency));
    const balance = Number(roundMoney(this.getBalance(entry.currency) + amount, entry.currency));
    this.entries.push({ ...entry, amount });
    this.balanceByCurrency.set(entry.currency, balance);
  }

  /** Exchanges each foreign balance that is far from its target. A currency without an account has target 0. */
  rebalanceCurrencies(date: CalendarDate): void {
    const { baseCurrency } = this;
    for (const [currency, balance] of this.balanceByCurrency) {
      const targetBalance = this.targetByCurrency.get(currency) ?? 0;
      const surplus = balance - targetBalance;
      if (currency === baseCurrency || Math.abs(surplus) <= targetBalance / 3) continue;
      const description = surplus > 0 ? `${currency} to ${baseCurrency}` : `${baseCurrency} to ${currency}`;
      const amountInBase = this.convertToBase(surplus, currency);
      this.addEntry({ date, type: 'fx', amount: -surplus, currency, description });
      this.addEntry({ date, type: 'fx', amount: amountInBase, currency: baseCurrency, description });
    }
  }

  /** Deposits or withdraws a round sum when the base balance is far from its target, and returns that flow. */
  transferToTarget(date: CalendarDate): number {
    const currency = this.baseCurrency;
    const shortfall = (this.targetByCurrency.get(currency) ?? 0) - this.getBalance(currency);
    const amount = Math.trunc(shortfall / TRANSFER_STEP) * TRANSFER_STEP;
    if (amount > 0) this.addEntry({ date, type: 'deposit', amount, currency, description: 'Transfer in' });
    if (amount < 0)
      this.addEntry({ date, type: 'withdrawal', amount, currency, description: 'Transfer out' });
    return amount;
  }
}
