import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { closeSideMenu, openSideMenu } from '../../stores/sideMenu';

const EDGE_WIDTH = 28;
const ACTIVATION_DISTANCE = 12;
const PROJECTION_SECONDS = 0.15;
const TIMING = { duration: 220 };

/**
 * Returns the drawer's pan gesture and its `progress`, from 0 (closed) to 1 (open).
 *
 * @param {{isOpen: boolean, canOpen: boolean, width: number}} options
 */
export function useDrawerGesture({ isOpen, canOpen, width }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  const gesture = Gesture.Pan()
    .withTestId('side-menu-pan')
    .enabled(isOpen || canOpen)
    .hitSlop(isOpen ? 0 : { left: 0, width: EDGE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      progress.set(clamp(progress.get() + changeX / width, 0, 1));
    })
    .onEnd(({ velocityX }) => {
      const shouldOpen = progress.get() + (velocityX * PROJECTION_SECONDS) / width > 0.5;
      progress.set(withTiming(shouldOpen ? 1 : 0, TIMING));
      scheduleOnRN(shouldOpen ? openSideMenu : closeSideMenu);
    });

  return { gesture, progress };
}
