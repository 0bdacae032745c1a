import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/services/native/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', ['key']],
  ['setItem', ['key', 'value']],
  ['deleteItem', ['key']],
])('%s uses a keychain class that stays on this device', async (method, parameters) => {
  await secureStorage[method](...parameters);

  expect(SecureStore[`${method}Async`]).toHaveBeenCalledWith(...parameters, {
    keychainAccessible: 'this-device-only',
  });
});
