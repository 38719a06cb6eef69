import { expect, it } from 'vitest';

import { hashCredential, verifyCredential } from './credentialHashing.js';

it('hashes with Argon2id', async () => {
  expect(await hashCredential('240719')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('salts each hash', async () => {
  expect(await hashCredential('240719')).not.toBe(await hashCredential('240719'));
});

it('matches an accented letter in either Unicode encoding', async () => {
  const hash = await hashCredential('caf\u00e9-au-lait-1');

  expect(await verifyCredential(hash, 'cafe\u0301-au-lait-1')).toBe(true);
});

it('matches nothing against a missing hash', async () => {
  expect(await verifyCredential(null, '')).toBe(false);
});
