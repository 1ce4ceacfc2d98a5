import { useNavigation } from '@react-navigation/native';

import { useCacheVisitor } from './queries';

/** Returns a function that opens the Check-in screen for a visitor. */
export function useOpenCheckInScreen() {
  const navigation = useNavigation();
  const cacheVisitor = useCacheVisitor();
  return (visitor) => {
    cacheVisitor(visitor);
    navigation.navigate('CheckIn', { siteId: visitor.siteId, visitorId: visitor.id });
  };
}
