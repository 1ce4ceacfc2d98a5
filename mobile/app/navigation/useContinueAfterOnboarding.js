import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { TABS_ROUTE_NAME } from './routes';

/** Opens the profile editor above the tabs when `user` gets a profile. */
export function useContinueAfterOnboarding(user) {
  const navigation = useNavigation();
  const isOnboarding = user?.profile === null;
  const wasOnboardingRef = useRef(false);

  useEffect(() => {
    if (wasOnboardingRef.current && !isOnboarding) {
      navigation.reset({
        routes: [{ name: TABS_ROUTE_NAME }, { name: 'EditProfile', params: { isOnboarding: true } }],
      });
    }
    wasOnboardingRef.current = isOnboarding;
  }, [isOnboarding, navigation]);
}
