export interface HoldingDefinition {
  name: string;
  assetClass: 'equity' | 'fixed_income' | 'fund' | 'alternative' | 'cash' | 'other';
  currency: SeedCurrency;
  priceUnit: 'unit' | 'percent' | 'pence';
  /** The quantity and price on the business date. The simulated history ends at them. */
  quantity: number;
  price: number;
  /** The coupon rate or dividend yield. */
  yieldPercent: number;
  daysToMaturity?: number;
  /** The business days since the instrument was last priced. */
  priceAgeDays?: number;
}

export const PER_EUR_BY_CURRENCY = { EUR: 1, GBP: 0.85, USD: 1.08, CHF: 0.94, JPY: 160 };
export type SeedCurrency = keyof typeof PER_EUR_BY_CURRENCY;

export function defineHolding(
  assetClass: HoldingDefinition['assetClass'],
  name: string,
  currency: SeedCurrency,
  quantity: number,
  price: number,
  yieldPercent = 0,
): HoldingDefinition {
  // London quotes shares in pence.
  const priceUnit = assetClass === 'equity' && currency === 'GBP' ? 'pence' : 'unit';
  return { name, assetClass, currency, priceUnit, quantity, price, yieldPercent };
}

export function defineBond(
  name: string,
  currency: SeedCurrency,
  nominal: number,
  price: number,
  couponRate: number,
  daysToMaturity: number,
): HoldingDefinition {
  return {
    ...defineHolding('fixed_income', name, currency, nominal, price, couponRate),
    priceUnit: 'percent',
    daysToMaturity,
  };
}

export function defineDeposit(
  nominal: number,
  interestRate: number,
  daysToMaturity: number,
): HoldingDefinition {
  const name = `Fixed deposit ${interestRate.toFixed(2)}%`;
  return { ...defineBond(name, 'GBP', nominal, 100, interestRate, daysToMaturity), assetClass: 'cash' };
}
