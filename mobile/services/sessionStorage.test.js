import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createUserStore } from '../stores/createUserStore';
import { endSession, getSessionToken, startSession } from '../stores/session';
import { createFakeAdapters } from '../test/fakes/adapters';
import { restoreSession, storeSession, watchSession } from './sessionStorage';

const SESSION = { token: 'token-a', userId: 'user-a' };
const useDraftStore = createUserStore('draft', () => ({ text: '' }));

it('restores the session of an earlier launch', async () => {
  const { secureStorage } = createFakeAdapters();
  await restoreSession(secureStorage);
  await storeSession(secureStorage, SESSION);

  await restoreSession(secureStorage);

  expect(getSessionToken()).toBe('token-a');
});

it('discards a session that the keychain kept through a reinstall', async () => {
  const { secureStorage } = createFakeAdapters();
  await storeSession(secureStorage, SESSION);

  await restoreSession(secureStorage);

  expect(getSessionToken()).toBeNull();
});

it('leaves only device settings after a session ends', async () => {
  const adapters = createFakeAdapters();
  const stopWatching = watchSession(adapters);
  startSession(SESSION);
  useDraftStore.setState({ text: 'Private note' });
  await AsyncStorage.multiSet([
    ['cache.user-a-["me"]', '{}'],
    ['device.preferences', '{}'],
  ]);

  endSession();

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['device.preferences']));
  expect(useDraftStore.getState()).toEqual({ text: '' });
  expect(await adapters.secureStorage.getItem('fairlead.session')).toBeNull();
  expect(adapters.fileCache.clearFiles).toHaveBeenCalledTimes(1);
  stopWatching();
});
