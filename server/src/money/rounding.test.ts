import { expect, it } from 'vitest';

import { roundMoney } from './rounding.js';

it.each([
  ['1.005', 'GBP', '1.01'],
  ['-1.005', 'GBP', '-1.01'],
  ['-0.004', 'GBP', '0.00'],
  ['100.5', 'JPY', '101'],
  ['1.0005', 'KWD', '1.001'],
  ['9007199254740993.125', 'GBP', '9007199254740993.13'],
])('rounds %s %s to %s', (amount, currency, expectedAmount) => {
  expect(roundMoney(amount, currency)).toBe(expectedAmount);
});
