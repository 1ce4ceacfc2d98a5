import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '../context/AdaptersContext';
import { ThemeProvider } from '../context/ThemeContext';
import { usePreferencesStore } from '../stores/preferences';

/**
 * The providers that outlast a session.
 *
 * @param {{adapters: typeof import('../adapters').default, children: React.ReactNode}} props
 */
export default function DeviceProviders({ adapters, children }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
