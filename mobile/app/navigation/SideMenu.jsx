import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Divider from '../../components/Divider';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { Backdrop } from '../../context/ThemeContext';
import { closeSideMenu } from '../../stores/sideMenu';
import { useCurrentUser } from '../auth/queries';
import { MENU_SECTIONS, SHORTCUTS_BY_MODE } from './menuLinks';
import { TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from './routes';
import SideMenuHeader from './SideMenuHeader';
import SideMenuLink from './SideMenuLink';
import SideMenuShortcut from './SideMenuShortcut';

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

  function getLinkProps({ routeName, icon }) {
    return { routeName, icon, isActive: routeName === focusedRouteName, onPress: () => openRoute(routeName) };
  }

  return (
    <Backdrop color="surfaceRaised">
      <MaxFontScaleContext value={1.4}>
        <SideMenuHeader onProfilePress={() => openRoute('Profile')} />
      </MaxFontScaleContext>
      <ScrollView contentContainerStyle={[styles.links, { paddingBottom: Math.max(insets.bottom, 12) }]}>
        {MENU_SECTIONS.map((links, index) => (
          <Fragment key={links[0].routeName}>
            {index > 0 ? <Divider style={styles.divider} /> : null}
            {links.map((link) => (
              <SideMenuLink key={link.routeName} {...getLinkProps(link)} />
            ))}
          </Fragment>
        ))}
        <View style={styles.shortcuts}>
          {SHORTCUTS_BY_MODE[mode].map((link) => (
            <SideMenuShortcut key={link.routeName} {...getLinkProps(link)} />
          ))}
        </View>
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1, paddingTop: 8, paddingHorizontal: 8 },
  divider: { marginVertical: 4, marginHorizontal: 12 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 'auto', paddingTop: 4 },
});
