import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { persistQueries } from '../../services/queryCache';
import { createQueryClient } from '../../services/queryClient';
import { useUserId } from '../../stores/session';
import { linking } from '../navigation/linking';
import RootNavigator from '../navigation/RootNavigator';
import { TABS_ROUTE_NAME } from '../navigation/routes';
import SessionProviders from './SessionProviders';

const HOME_STATE = { routes: [{ name: TABS_ROUTE_NAME }] };

/**
 * Everything that belongs to one session. `App` remounts it at each sign-in and sign-out.
 *
 * @param {{ignoresLaunchLink: boolean}} props After a crash, the launch link could reopen the faulty screen.
 */
export default function SessionRoot({ ignoresLaunchLink }) {
  const { crashReporter } = useAdapters();
  const userId = useUserId();
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(userId === null);

  useEffect(() => {
    if (userId === null) return undefined;
    const { restored, stop } = persistQueries({
      queryClient,
      userId,
      onStorageError: crashReporter.captureError,
    });
    restored.then(() => setIsRestored(true));
    return stop;
  }, [crashReporter, queryClient, userId]);

  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  if (!isRestored) return null;
  return (
    <SessionProviders
      queryClient={queryClient}
      linking={linking}
      initialState={ignoresLaunchLink ? HOME_STATE : undefined}
    >
      <RootNavigator />
    </SessionProviders>
  );
}
