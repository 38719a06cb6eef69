import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '../../../test/fakeSecureStorage';
import { createEncryptedStorage } from './createEncryptedStorage';

const VALUE = 'Nestlé £223,503.82';

let secureStorage;
let storage;

beforeEach(async () => {
  secureStorage = createFakeSecureStorage();
  storage = createEncryptedStorage(secureStorage);
  await storage.setItem('cache', VALUE);
});

it('reads a value back after a restart', async () => {
  expect(await createEncryptedStorage(secureStorage).getItem('cache')).toBe(VALUE);
});

it('writes no plaintext', async () => {
  const storedBytes = Buffer.from(await AsyncStorage.getItem('cache'), 'base64');

  expect(storedBytes.includes('223,503.82')).toBe(false);
});

it('reads nothing without the key', async () => {
  expect(await createEncryptedStorage(createFakeSecureStorage()).getItem('cache')).toBeNull();
});

it('reads nothing from an altered entry', async () => {
  const storedBytes = Buffer.from(await AsyncStorage.getItem('cache'), 'base64');
  storedBytes[15] ^= 1;
  await AsyncStorage.setItem('cache', storedBytes.toString('base64'));

  expect(await storage.getItem('cache')).toBeNull();
});

it('cannot read a copy of a removed entry', async () => {
  const copy = await AsyncStorage.getItem('cache');

  await storage.removeItem('cache');
  await AsyncStorage.setItem('cache', copy);

  expect(await storage.getItem('cache')).toBeNull();
});

it('does not let a write in progress undo a later removal', async () => {
  await Promise.all([storage.setItem('cache', VALUE), storage.removeItem('cache')]);

  expect(await AsyncStorage.getItem('cache')).toBeNull();
});
