import type { HoldingDefinition, SeedCurrency } from './holdingDefinitions.js';
import { createRandomSource } from './randomNumbers.js';

const PREFIX_BY_CURRENCY: Record<SeedCurrency, string> = {
  GBP: 'GB',
  USD: 'US',
  EUR: 'XS',
  CHF: 'CH',
  JPY: 'JP',
};

/** The Luhn check digit, with letters counted as the numbers 10 to 35. */
function calculateCheckDigit(text: string): number {
  const digits = [...text].flatMap((character) => [...String(parseInt(character, 36))].map(Number));
  const weightedDigits = digits.toReversed().map((digit, index) => (index % 2 === 0 ? digit * 2 : digit));
  const sum = weightedDigits.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return (10 - (sum % 10)) % 10;
}

/** Invents a well-formed ISIN that depends only on the holding's name and currency. */
export function generateIsin({ name, currency }: HoldingDefinition): string {
  const body = PREFIX_BY_CURRENCY[currency] + createRandomSource(name).nextUniform().toFixed(9).slice(2);
  return body + calculateCheckDigit(body);
}
