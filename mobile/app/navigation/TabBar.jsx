import { View } from 'react-native';

import Divider from '../../components/Divider';
import { Backdrop, createStyles } from '../../context/ThemeContext';
import TabBarItem from './TabBarItem';

/**
 * A focused screen makes the bar navy with `navigation.setOptions({tabBarTone: 'navy'})`.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const focusedRoute = state.routes[state.index];
  const tone = descriptors[focusedRoute.key].options.tabBarTone ?? 'surface';

  function handlePress(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== focusedRoute && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Backdrop color={tone}>
      <View style={[styles[tone], { paddingBottom: Math.max(insets.bottom, 4) }]}>
        <Divider />
        <View role="tablist" style={styles.items}>
          {state.routes.map((route) => (
            <TabBarItem
              key={route.key}
              routeName={route.name}
              isFocused={route === focusedRoute}
              onPress={() => handlePress(route)}
            />
          ))}
        </View>
      </View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  navy: { backgroundColor: colors.navy },
  items: { flexDirection: 'row' },
}));
