import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydrateUserStores } from '../stores/createUserStore';
import { startSession, useSessionStore } from '../stores/session';

const SESSION_KEY = 'fairlead.session';
const DEVICE_KEY_PREFIX = 'device.';
const INSTALL_MARKER_KEY = `${DEVICE_KEY_PREFIX}installed`;

/** Loads the stored session and the user stores. It makes no request, so it works offline. */
export async function restoreSession(secureStorage) {
  // The iOS keychain survives an uninstall; AsyncStorage does not.
  if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) {
    await secureStorage.removeItem(SESSION_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const [storedSession] = await Promise.all([secureStorage.getItem(SESSION_KEY), hydrateUserStores()]);
  if (storedSession) startSession(JSON.parse(storedSession));
}

export function storeSession(secureStorage, { token, userId }) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, userId }));
}

async function removeUserKeys() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX)));
}

function eraseUserData({ secureStorage, fileCache, notifications }) {
  return Promise.all([
    secureStorage.removeItem(SESSION_KEY),
    removeUserKeys(),
    fileCache.clearFiles(),
    notifications.clearNotifications(),
  ]);
}

/** Stores each new session, and erases the user's data when one ends. Returns the unsubscriber. */
export function watchSession(adapters) {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.token === previousSession.token) return;
    const update = session.token ? storeSession(adapters.secureStorage, session) : eraseUserData(adapters);
    update.catch(adapters.crashReporter.captureError);
  });
}
