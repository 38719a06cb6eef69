import { createValidationError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';

export type CredentialKind = Schemas['CredentialKind'];

const MIN_PASSWORD_LENGTH = 10;

/** Every six digits that step by one, wrapping between 9 and 0, are a substring of one of these. */
const DIGIT_SEQUENCES = ['012345678901234', '987654321098765'];

interface CredentialRule {
  code: string;
  requirement: string;
  isSatisfiedBy(credential: string): boolean;
}

const RULES_BY_KIND: Record<CredentialKind, CredentialRule[]> = {
  password: [
    {
      code: 'too_short',
      requirement: `must have at least ${MIN_PASSWORD_LENGTH} characters`,
      isSatisfiedBy: (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    },
    {
      code: 'missing_letter',
      requirement: 'must contain a letter',
      isSatisfiedBy: (password) => /\p{L}/u.test(password),
    },
    {
      code: 'missing_digit',
      requirement: 'must contain a digit',
      isSatisfiedBy: (password) => /\d/.test(password),
    },
  ],
  pin: [
    {
      code: 'not_six_digits',
      requirement: 'must be 6 digits',
      isSatisfiedBy: (pin) => /^\d{6}$/.test(pin),
    },
    {
      code: 'repeated_digit',
      requirement: 'must not repeat one digit throughout',
      isSatisfiedBy: (pin) => new Set(pin).size > 1,
    },
    {
      code: 'sequence',
      requirement: 'must not be an ascending or descending sequence',
      isSatisfiedBy: (pin) => !DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin)),
    },
  ],
};

export function findViolatedRule(kind: CredentialKind, credential: string): CredentialRule | undefined {
  return RULES_BY_KIND[kind].find((rule) => !rule.isSatisfiedBy(credential));
}

export function assertCredentialValid(kind: CredentialKind, credential: string, field: string): void {
  const rule = findViolatedRule(kind, credential);
  if (rule)
    throw createValidationError([{ field, code: rule.code, message: `${field} ${rule.requirement}` }]);
}
