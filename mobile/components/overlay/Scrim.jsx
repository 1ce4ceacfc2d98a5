import { useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createStyles } from '../../context/ThemeContext';
import { useAndroidBack } from '../../utils/useAndroidBack';

/**
 * Dims the app behind an overlay and hides its keyboard. A tap or Android back calls `onDismiss`.
 *
 * @param {{onDismiss: () => void}} props
 */
export default function Scrim({ onDismiss }) {
  const styles = useStyles();
  useAndroidBack(onDismiss);

  // A layout effect runs before an `autoFocus` input of the overlay takes the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(180)}
      exiting={FadeOut.duration(180)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable tabIndex={-1} onPress={() => onDismiss()} style={styles.scrim} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
