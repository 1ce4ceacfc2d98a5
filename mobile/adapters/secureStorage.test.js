import { setItemAsync } from 'expo-secure-store';

import secureStorage from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));

it('stores a value that a backup cannot move to another device', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'this device only' });
});
