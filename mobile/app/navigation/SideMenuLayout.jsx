import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../../context/ThemeContext';
import { closeSideMenu, useSideMenuStore } from '../../stores/sideMenu';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { TAB_ROUTE_NAMES } from './routes';
import SideMenu from './SideMenu';
import { useDrawerGesture } from './useDrawerGesture';
import { useFocusedRouteName } from './useFocusedRouteName';

const MENU_WIDTH = 316;
const MIN_SCRIM_WIDTH = 44;

/**
 * Draws the side menu above `children`. A closed menu is unmounted, so it takes no touches or focus.
 *
 * @param {{children: React.ReactNode}} props
 */
export default function SideMenuLayout({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = Math.min(MENU_WIDTH, useWindowDimensions().width - MIN_SCRIM_WIDTH);
  const isOpen = useSideMenuStore((state) => state.isOpen);
  const focusedRouteName = useFocusedRouteName();
  // On a pushed screen, the edge swipe is the system's back gesture.
  const canOpen = TAB_ROUTE_NAMES.includes(focusedRouteName);
  const { gesture, progress } = useDrawerGesture({ isOpen, canOpen, width });
  const [isOnScreen, setIsOnScreen] = useState(false);

  useAndroidBack(closeSideMenu, isOpen);
  useEffect(() => closeSideMenu, []);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
  useAnimatedReaction(
    () => progress.get() > 0,
    (isVisible, wasVisible) => {
      if (isVisible !== Boolean(wasVisible)) scheduleOnRN(setIsOnScreen, isVisible);
    },
  );

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * width }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View collapsable={false} aria-hidden={isOpen} style={styles.fill}>
          {children}
        </View>
        {isOpen || isOnScreen ? (
          <View
            role="dialog"
            aria-label={t('navigation.menu')}
            aria-hidden={!isOpen}
            onAccessibilityEscape={closeSideMenu}
            style={[StyleSheet.absoluteFill, !isOpen && styles.untouchable]}
          >
            <StatusBar style="light" />
            <Animated.View style={[styles.fill, scrimStyle]}>
              <Pressable
                role="button"
                aria-label={t('navigation.closeMenu')}
                onPress={closeSideMenu}
                style={styles.scrim}
              />
            </Animated.View>
            <Animated.View style={[styles.panel, { width }, panelStyle]}>
              <SideMenu focusedRouteName={focusedRouteName} />
            </Animated.View>
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.surfaceRaised },
}));
