import { findPinViolation, PASSWORD_RULES } from './credentialRules';

describe('findPinViolation', () => {
  it.each(['123456', '654321', '012345', '567890', '901234', '098765', '321098'])(
    'refuses the sequence %s',
    (pin) => {
      expect(findPinViolation(pin)).toBe('sequence');
    },
  );

  it('refuses one digit throughout', () => {
    expect(findPinViolation('000000')).toBe('repeated_digit');
  });

  it.each(['240719', '123457', '111112', '135791'])('accepts %s', (pin) => {
    expect(findPinViolation(pin)).toBeNull();
  });
});

describe('PASSWORD_RULES', () => {
  it.each([
    ['abcdefghi1', []],
    ['пароль1234', []],
    ['abcdefgh1', ['too_short']],
    ['a1😀😀😀😀', ['too_short']],
    ['----------', ['missing_letter', 'missing_digit']],
  ])('finds that %s breaks %j', (password, expectedCodes) => {
    const brokenRules = PASSWORD_RULES.filter((rule) => !rule.isMet(password));

    expect(brokenRules.map(({ code }) => code)).toEqual(expectedCodes);
  });
});
