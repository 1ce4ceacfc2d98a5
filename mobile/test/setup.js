import '../locales';
import '../services/queryClient';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  defaultScheduler,
  focusManager,
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import { syncServerClock } from '../services/serverClock';
import { setIsOnline } from '../stores/connectivity';
import { resetUserStores } from '../stores/createUserStore';
import { usePreferencesStore } from '../stores/preferences';
import { endSession } from '../stores/session';
import { closeSideMenu } from '../stores/sideMenu';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// `App` loads the fonts before any screen renders; `renderScreen` does not go through it.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// Undoes the app's microtask scheduler, which would run the `act` below while an async `act` is exiting.
notifyManager.setScheduler(defaultScheduler);
// TanStack Query notifies components from a timer, outside any `act` scope of the test.
notifyManager.setNotifyFunction((notify) => act(notify));
// Its garbage collection timers run for minutes, and must not keep the jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

let consoleErrors = [];
console.error = (...values) => consoleErrors.push(format(...values));

beforeEach(async () => {
  jest.clearAllTimers();
  endSession();
  resetUserStores();
  closeSideMenu();
  setIsOnline(true);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  syncServerClock(new Date().toISOString());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  consoleErrors = [];
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`console.error was called:\n${consoleErrors.join('\n')}`);
});
