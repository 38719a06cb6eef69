import { randomInt } from 'node:crypto';

import { findViolatedRule, type CredentialKind } from '../credentials/credentialRules.js';

const FORMAT_BY_KIND: Record<CredentialKind, { alphabet: string; length: number }> = {
  // About 79 bits. The alphabet omits 0, 1, i, l and o, which are easily misread.
  password: { alphabet: 'abcdefghjkmnpqrstuvwxyz23456789', length: 16 },
  pin: { alphabet: '0123456789', length: 6 },
};

/** Returns a random secret that satisfies the rules of `kind`. */
export function generateTemporaryCredential(kind: CredentialKind): string {
  const { alphabet, length } = FORMAT_BY_KIND[kind];
  const secret = Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
  return findViolatedRule(kind, secret) ? generateTemporaryCredential(kind) : secret;
}
