import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../config/fonts';
import { startConnectivityMonitor } from '../services/connectivityMonitor';
import { restoreSession, watchSession } from '../services/sessionStorage';
import { usePreferencesStore } from '../stores/preferences';

/** Loads the fonts, the preferences and the stored session. Returns whether the app can render. */
export function useStartup(adapters) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => startConnectivityMonitor(adapters.network), [adapters]);
  useEffect(() => watchSession(adapters), [adapters]);
  useEffect(() => {
    Promise.all([restoreSession(adapters.secureStorage), usePreferencesStore.persist.rehydrate()])
      .catch(adapters.crashReporter.captureError)
      .finally(() => setIsRestored(true));
  }, [adapters]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
