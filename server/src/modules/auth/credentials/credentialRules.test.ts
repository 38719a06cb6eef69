import { expect, it } from 'vitest';

import { findViolatedRule } from './credentialRules.js';

it.each([
  ['abcdefgh1', 'too_short'],
  ['😀😀😀😀😀a1', 'too_short'],
  ['1234567890', 'missing_letter'],
  ['abcdefghij', 'missing_digit'],
])('refuses the password %s as %s', (password, expectedCode) => {
  expect(findViolatedRule('password', password).code).toBe(expectedCode);
});

it.each(['abcdefghi1', 'пароль-12345', 'four words and 1 digit'])('accepts the password %s', (password) => {
  expect(findViolatedRule('password', password)).toBeUndefined();
});

it.each([
  ['24071', 'not_six_digits'],
  ['2407190', 'not_six_digits'],
  ['24071a', 'not_six_digits'],
  ['777777', 'repeated_digit'],
  ['123456', 'sequence'],
  ['654321', 'sequence'],
  ['012345', 'sequence'],
  ['567890', 'sequence'],
  ['901234', 'sequence'],
  ['098765', 'sequence'],
])('refuses the PIN %s as %s', (pin, expectedCode) => {
  expect(findViolatedRule('pin', pin).code).toBe(expectedCode);
});

it('refuses only the 10 repeated and 20 sequential PINs', () => {
  const pins = Array.from({ length: 1_000_000 }, (_value, index) => String(index).padStart(6, '0'));

  const refusedPins = pins.filter((pin) => findViolatedRule('pin', pin));

  expect(refusedPins).toHaveLength(30);
});
