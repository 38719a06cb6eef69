import Big, { type BigSource } from 'big.js';
import { format, parseISO } from 'date-fns';

import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import { roundMoney } from '../../../src/money/rounding.js';

function formatDecimal(decimal: string, options?: Intl.NumberFormatOptions): string {
  return new Intl.NumberFormat('en-GB', options)
    .format(decimal as Intl.StringNumericLiteral)
    .replace('-', '–');
}

export function formatMoney(amount: BigSource, currency: string, options?: Intl.NumberFormatOptions): string {
  return formatDecimal(roundMoney(amount, currency), {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    ...options,
  });
}

export function formatChange(amount: BigSource, currency: string): string {
  return formatMoney(amount, currency, { signDisplay: 'exceptZero' });
}

export function formatQuantity(quantity: string | null): string {
  return quantity === null ? '' : formatDecimal(quantity);
}

export function formatDate(date: CalendarDate, pattern = 'd MMMM yyyy'): string {
  return format(parseISO(date), pattern);
}

export function sumAmounts(amounts: BigSource[]): Big {
  return amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0));
}
