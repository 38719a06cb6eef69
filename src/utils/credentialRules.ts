export const MAX_CREDENTIAL_LENGTH = 128;

const MIN_PASSWORD_LENGTH = 10;
// Each run of digits wraps between 9 and 0.
const DIGIT_SEQUENCES = ['012345678901234', '987654321098765'];

interface PasswordRule {
  /** The server's code for a password that breaks the rule. */
  code: string;
  label: string;
  errorMessage: string;
  isMet: (password: string) => boolean;
}

export const PASSWORD_RULES: PasswordRule[] = [
  {
    code: 'too_short',
    label: `At least ${MIN_PASSWORD_LENGTH} characters`,
    errorMessage: `Enter at least ${MIN_PASSWORD_LENGTH} characters`,
    isMet: (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  },
  {
    code: 'missing_letter',
    label: 'At least one letter',
    errorMessage: 'Include a letter',
    isMet: (password) => /\p{L}/u.test(password),
  },
  {
    code: 'missing_digit',
    label: 'At least one digit',
    errorMessage: 'Include a digit',
    isMet: (password) => /\d/.test(password),
  },
];

/** Returns the server's code for the rule that a six-digit `pin` breaks, or null if it breaks none. */
export function findPinViolation(pin: string): 'repeated_digit' | 'sequence' | null {
  if (new Set(pin).size === 1) return 'repeated_digit';
  if (DIGIT_SEQUENCES.some((sequence) => sequence.includes(pin))) return 'sequence';
  return null;
}
