import { useContext } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { OverlayContext } from '../../context/OverlayContext';

/** As the last child of a `Screen` body, keeps the content before it above the toast and the banner. */
export default function ToastSpacer() {
  const { toastCoveredHeight } = useContext(OverlayContext);
  const heightStyle = useAnimatedStyle(() => ({ height: toastCoveredHeight.get() }));
  return <Animated.View style={heightStyle} />;
}
