import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_ROUTE_NAMES } from './routes';
import { signedInScreens } from './screens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTE_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={signedInScreens[name]} />
      ))}
    </Tab.Navigator>
  );
}
