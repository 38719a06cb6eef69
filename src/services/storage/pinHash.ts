import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { KeyValueStorage } from '../../types/storage';
import { SECURE_STORAGE_KEYS } from './storageKeys';

const MAX_ATTEMPT_COUNT = 5;

interface PinHashRecord {
  salt: string;
  hash: string;
  attemptsRemaining: number;
}

interface PinCheckResult {
  isCorrect: boolean;
  attemptsRemaining: number;
}

// No hash makes a million candidates slow to try. Secure storage and the attempt limit protect the PIN.
function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
}

function writeRecord(secureStorage: KeyValueStorage, record: PinHashRecord): Promise<void> {
  return secureStorage.setItem(SECURE_STORAGE_KEYS.pinHash, JSON.stringify(record));
}

export async function savePinHash(secureStorage: KeyValueStorage, pin: string): Promise<void> {
  const salt = randomUUID();
  const hash = await hashPin(pin, salt);
  await writeRecord(secureStorage, { salt, hash, attemptsRemaining: MAX_ATTEMPT_COUNT });
}

export function removePinHash(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(SECURE_STORAGE_KEYS.pinHash);
}

/** Stores the attempt before it compares `pin`, so that killing the app cannot undo a wrong one. */
export async function checkPinHash(secureStorage: KeyValueStorage, pin: string): Promise<PinCheckResult> {
  const json = await secureStorage.getItem(SECURE_STORAGE_KEYS.pinHash);
  const record: PinHashRecord | null = json === null ? null : JSON.parse(json);
  if (record === null || record.attemptsRemaining === 0) return { isCorrect: false, attemptsRemaining: 0 };

  const attemptsRemaining = record.attemptsRemaining - 1;
  await writeRecord(secureStorage, { ...record, attemptsRemaining });
  if ((await hashPin(pin, record.salt)) !== record.hash) return { isCorrect: false, attemptsRemaining };

  await writeRecord(secureStorage, { ...record, attemptsRemaining: MAX_ATTEMPT_COUNT });
  return { isCorrect: true, attemptsRemaining: MAX_ATTEMPT_COUNT };
}
