import Big from 'big.js';
import fc from 'fast-check';

import { formatMaskedMoney, formatMoney, formatPrice } from './money';

describe('formatMoney', () => {
  it.each([
    ['148000000', 'GBP', '£148,000,000.00'],
    ['-20000', 'GBP', '−£20,000.00'],
    ['12700', 'USD', '$12,700.00'],
    ['12700', 'CAD', 'CA$12,700.00'],
    ['81.04', 'CHF', 'CHF\u00A081.04'],
    ['1000000.00', 'JPY', '¥1,000,000'],
    ['1.5', 'KWD', 'KWD\u00A01.500'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('rounds half up where a float would round down', () => {
    expect(formatMoney('1.005', 'GBP')).toBe('£1.01');
  });

  it('reads "n/a" for a missing amount', () => {
    expect(formatMoney(null, 'GBP')).toBe('n/a');
  });

  it.each([
    ['12.5', '+£12.50'],
    ['-12.5', '−£12.50'],
    ['0.004', '£0.00'],
    ['-0.004', '£0.00'],
  ])('signs %s as %s', (amount, expected) => {
    expect(formatMoney(amount, 'GBP', { isSigned: true })).toBe(expected);
  });

  it('omits decimals in whole notation', () => {
    expect(formatMoney('10113.5', 'GBP', { notation: 'whole' })).toBe('£10,114');
  });

  it.each([
    ['0', '£0'],
    ['950.4', '£950'],
    ['999.5', '£1k'],
    ['87000', '£87k'],
    ['-463400', '−£463k'],
    ['999999', '£1m'],
    ['2760450.2', '£2.76m'],
    ['1200000000', '£1.2bn'],
  ])('compacts %s to %s', (amount, expected) => {
    expect(formatMoney(amount, 'GBP', { notation: 'compact' })).toBe(expected);
  });

  it('keeps every digit of an amount beyond the precision of a float', () => {
    const property = fc.property(fc.bigInt({ min: 0n, max: 10n ** 24n }), (pence) => {
      const amount = new Big(pence.toString()).div(100).toFixed(2);

      expect(formatMoney(amount, 'GBP').replace(/[£,]/g, '')).toBe(amount);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('formatMaskedMoney', () => {
  it('reveals neither the sign nor the length of an amount', () => {
    expect(formatMaskedMoney('-148000000', 'GBP')).toBe(formatMaskedMoney('1', 'GBP'));
  });
});

describe('formatPrice', () => {
  it.each([
    ['512.400000', 'USD', 'unit', '$512.40'],
    ['0.004275', 'GBP', 'unit', '£0.004275'],
    ['2841', 'JPY', 'unit', '¥2,841'],
    ['97.25', 'GBP', 'percent', '97.25%'],
    ['100', 'GBP', 'percent', '100.00%'],
    ['450.00', 'GBP', 'pence', '450p'],
  ])('formats %s %s per %s as %s', (price, currency, priceUnit, expected) => {
    expect(formatPrice(price, currency, priceUnit)).toBe(expected);
  });
});
