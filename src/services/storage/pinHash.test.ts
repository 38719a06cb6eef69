import { createFakeSecureStorage } from '../../../test/fakeSecureStorage';
import { checkPinHash, savePinHash } from './pinHash';
import { SECURE_STORAGE_KEYS } from './storageKeys';

const PIN = '240719';
const WRONG_PIN = '999000';

let secureStorage;

async function readHash() {
  return JSON.parse(await secureStorage.getItem(SECURE_STORAGE_KEYS.pinHash)).hash;
}

async function checkWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await checkPinHash(secureStorage, WRONG_PIN);
}

beforeEach(async () => {
  secureStorage = createFakeSecureStorage();
  await savePinHash(secureStorage, PIN);
});

it('salts each hash', async () => {
  const firstHash = await readHash();

  await savePinHash(secureStorage, PIN);

  expect(await readHash()).not.toBe(firstHash);
});

it('restores all attempts after a correct PIN', async () => {
  await checkWrongPins(4);
  await checkPinHash(secureStorage, PIN);

  expect(await checkPinHash(secureStorage, WRONG_PIN)).toEqual({ isCorrect: false, attemptsRemaining: 4 });
});

it('refuses the correct PIN after 5 wrong ones', async () => {
  await checkWrongPins(5);

  expect(await checkPinHash(secureStorage, PIN)).toEqual({ isCorrect: false, attemptsRemaining: 0 });
});

it('throws when the attempt cannot be stored', async () => {
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('storage is full'));

  await expect(checkPinHash(secureStorage, WRONG_PIN)).rejects.toThrow('storage is full');
});
