import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useUserId } from '../../stores/session';
import { useCurrentUserQuery } from '../auth/queries';
import { useCatalogQuery } from '../catalog/queries';
import UnreadCountsProvider from '../notifications/UnreadCountsProvider';
import SessionLoadingScreen from '../session/SessionLoadingScreen';
import SessionServices from '../session/SessionServices';
import { STACK_ROUTE_NAMES, TABS_ROUTE_NAME } from './routes';
import { onboardingScreens, signedInScreens, signedOutScreens } from './screens';
import SideMenuLayout from './SideMenuLayout';
import TabNavigator from './TabNavigator';
import { useContinueAfterOnboarding } from './useContinueAfterOnboarding';

const Stack = createNativeStackNavigator();

// A link can omit its query string, and screens read `route.params` without a check.
const NO_PARAMS = {};

const stackScreens = {
  [TABS_ROUTE_NAME]: TabNavigator,
  ...Object.fromEntries(STACK_ROUTE_NAMES.map((name) => [name, signedInScreens[name]])),
};

/** @param {{screens: Record<string, React.ComponentType>}} props */
function ScreenStack({ screens }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} initialParams={NO_PARAMS} />
      ))}
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  const userQuery = useCurrentUserQuery();
  const catalogQuery = useCatalogQuery();
  useContinueAfterOnboarding(userQuery.data);

  const pendingQuery = [userQuery, catalogQuery].find((query) => query.data === undefined);
  if (pendingQuery) return <SessionLoadingScreen query={pendingQuery} />;
  if (userQuery.data.profile === null) return <ScreenStack screens={onboardingScreens} />;

  return (
    <UnreadCountsProvider>
      <SideMenuLayout>
        <ScreenStack screens={stackScreens} />
        <SessionServices />
      </SideMenuLayout>
    </UnreadCountsProvider>
  );
}

export default function RootNavigator() {
  return useUserId() === null ? <ScreenStack screens={signedOutScreens} /> : <SignedInNavigator />;
}
