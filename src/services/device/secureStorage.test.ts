import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const storage = require('../../../test/fakeSecureStorage').createFakeSecureStorage();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: storage.getItem,
    setItemAsync: jest.fn(storage.setItem),
    deleteItemAsync: storage.removeItem,
  };
});

beforeEach(() => secureStorage.setItem('token', 'secret'));

it('keeps a value on this device only, and only while it is unlocked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

it('reads a stored value', async () => {
  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('removes a value', async () => {
  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});
