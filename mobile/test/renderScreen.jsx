import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { useEffect } from 'react';

import DeviceProviders from '../app/DeviceProviders';
import SessionProviders from '../app/session/SessionProviders';
import { startConnectivityMonitor } from '../services/connectivityMonitor';
import { createQueryClient } from '../services/queryClient';
import { openSocket } from '../services/socket';
import { startSession } from '../stores/session';
import { createFakes } from './createFakes';
import { CATALOG } from './factories';

const Stack = createNativeStackNavigator();

/**
 * Renders one screen inside the app's providers. Navigation to any other route calls `onNavigate(name, params)`,
 * and going back calls `onGoBack()`.
 *
 * @param {React.ComponentType} Screen
 * @param {import('./createFakes').FakeOptions & {params?: object, socketHandlers?: object}} [options]
 */
export async function renderScreen(Screen, { params, socketHandlers = {}, ...fakeOptions } = {}) {
  const fakes = createFakes(fakeOptions);
  const { adapters, session } = fakes;
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();
  const queryClient = createQueryClient();
  queryClient.setQueryData(['catalog'], fakeOptions.routes?.['GET /catalog'] ?? CATALOG);
  if (session) {
    startSession(session);
    queryClient.setQueryData(['me'], fakes.currentUser);
  }

  function Services() {
    useEffect(() => startConnectivityMonitor(adapters.network), []);
    useEffect(() => {
      const onEvent = (event, payload) => socketHandlers[event]?.(queryClient, payload);
      return openSocket({ createSocket: adapters.createSocket, onEvent });
    }, []);
    return null;
  }

  await renderAsync(
    <DeviceProviders adapters={adapters}>
      <SessionProviders
        queryClient={queryClient}
        onUnhandledAction={({ payload }) =>
          payload?.name ? onNavigate(payload.name, payload.params) : onGoBack()
        }
      >
        <Services />
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" initialParams={params}>
            {(screenProps) => <Screen {...screenProps} />}
          </Stack.Screen>
        </Stack.Navigator>
      </SessionProviders>
    </DeviceProviders>,
  );
  return { ...fakes, queryClient, onNavigate, onGoBack };
}
