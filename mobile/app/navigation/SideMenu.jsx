import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Divider from '../../components/Divider';
import { Backdrop } from '../../context/ThemeContext';
import { closeSideMenu } from '../../stores/sideMenu';
import { useCurrentUser } from '../auth/queries';
import { getMenuSections } from './menuSections';
import { TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from './routes';
import SideMenuHeader from './SideMenuHeader';
import SideMenuLink from './SideMenuLink';

/** @param {{focusedRouteName?: string}} props */
export default function SideMenu({ focusedRouteName }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { mode } = useCurrentUser();

  /** Every destination opens directly above the tabs, so the stack does not grow with each use of the menu. */
  function openRoute(routeName) {
    closeSideMenu();
    if (routeName === focusedRouteName) return;
    if (TAB_ROUTE_NAMES.includes(routeName)) {
      navigation.navigate(TABS_ROUTE_NAME, { screen: routeName }, { pop: true });
    } else {
      const [tabsRoute] = navigation.getRootState().routes;
      navigation.reset({ routes: [tabsRoute, { name: routeName }] });
    }
  }

  return (
    <Backdrop color="surfaceRaised">
      <SideMenuHeader onProfilePress={() => openRoute('Profile')} />
      <ScrollView contentContainerStyle={[styles.links, { paddingBottom: insets.bottom + 8 }]}>
        {getMenuSections(mode).map((links, index) => (
          <Fragment key={links[0].routeName}>
            {index > 0 ? <Divider style={styles.divider} /> : null}
            {links.map(({ routeName, icon }) => (
              <SideMenuLink
                key={routeName}
                routeName={routeName}
                icon={icon}
                isActive={routeName === focusedRouteName}
                onPress={() => openRoute(routeName)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  links: { paddingTop: 10, paddingHorizontal: 8 },
  divider: { marginVertical: 4, marginHorizontal: 12 },
});
