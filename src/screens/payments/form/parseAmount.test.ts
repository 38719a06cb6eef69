import fc from 'fast-check';

import { formatMoney } from '../../../utils/money';
import { parseAmount, reformatAmountText } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['8000,50', '8000.50'],
    ['£8,000.50', '8000.50'],
    ['250,000', '250000.00'],
    ['8.000,5', '8000.50'],
    ['8\u00a0000,50', '8000.50'],
    [' gbp 12 ', '12.00'],
    ['£12 GBP', '12.00'],
    ['12,50 £', '12.50'],
    ['\u202d1,250.00\u202c', '1250.00'],
    ['.5', '0.50'],
    ['100.', '100.00'],
    ['100,', '100.00'],
    ['900,719,925,474,099.31', '900719925474099.31'],
  ])('reads %j as %s', (text, amount) => {
    expect(parseAmount(text, 'GBP')).toEqual({ amount });
  });

  it.each([
    [' ', 'required'],
    ['1.001', 'too_many_decimals'],
    ['1.000', 'too_many_decimals'],
    ['1e3', 'invalid'],
    ['-5', 'invalid'],
    ['$500', 'invalid'],
    ['12£50', 'invalid'],
    ['12GBP50', 'invalid'],
    ['12,3456', 'invalid'],
    ['0,500', 'invalid'],
    ['1,250,00', 'invalid'],
    ['0.00', 'not_positive'],
  ])('refuses %j as %s', (text, errorCode) => {
    expect(parseAmount(text, 'GBP')).toEqual({ errorCode });
  });

  it('refuses decimals in yen', () => {
    expect(parseAmount('100.5', 'JPY')).toEqual({ errorCode: 'too_many_decimals' });
  });

  it('reads back every amount that the app displays', () => {
    const property = fc.property(fc.stringMatching(/^[1-9]\d{0,14}\.\d\d$/), (amount) => {
      expect(parseAmount(formatMoney(amount, 'GBP'), 'GBP')).toEqual({ amount });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('reformatAmountText', () => {
  it('drops zero decimals that the new currency lacks', () => {
    expect(reformatAmountText('1,250.00', 'GBP', 'JPY')).toBe('1,250');
  });

  it('never rounds', () => {
    expect(reformatAmountText('1,250.50', 'GBP', 'JPY')).toBe('1250.5');
  });
});
