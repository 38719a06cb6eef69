import { hash, verify } from '@node-rs/argon2';

import { generateToken } from '../../../http/bearerTokens.js';

/** 19 MiB and two passes of Argon2id, the library's default algorithm. Each hash records its own parameters. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const UNMATCHABLE_HASH = await hashCredential(generateToken());

/** Keyboards differ in how they encode a character such as "é". */
function normalizeCredential(credential: string): string {
  return credential.normalize('NFKC');
}

export function hashCredential(credential: string): Promise<string> {
  return hash(normalizeCredential(credential), ARGON2_OPTIONS);
}

/** A missing `credentialHash` matches nothing, and takes as long to compare as a real one. */
export function verifyCredential(
  credentialHash: string | null | undefined,
  credential: string,
): Promise<boolean> {
  return verify(credentialHash ?? UNMATCHABLE_HASH, normalizeCredential(credential));
}
