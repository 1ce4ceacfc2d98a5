import AsyncStorage from '@react-native-async-storage/async-storage';

// The token grants no access, and its `device.` key outlasts a sign-out.
const DEVICE_TOKEN_KEY = 'device.token';

export function storeDeviceToken(token) {
  return AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
}

/** Returns the headers that give this device sign-in limits which other clients cannot exhaust. */
export async function getDeviceHeaders() {
  const token = await AsyncStorage.getItem(DEVICE_TOKEN_KEY);
  return token ? { Authorization: `Bearer ${token}` } : {};
}
