import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8000;

/** Returns the server's address. In development it defaults to the computer that serves the bundle. */
export function resolveServerUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${configuredUrl} must be an https:// address in a release build`);
  }
  if (configuredUrl) return configuredUrl;

  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || DEVELOPMENT_SERVER_PORT}`;
}
