import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * A `Pressable` with the button role and a pressed state.
 *
 * @param {object} props Other props go to `Pressable`.
 * @param {'scale'|'fade'} [props.feedback] `scale` suits buttons and cards; `fade` suits rows and small controls.
 */
export default function Touchable({ feedback = 'fade', style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? styles.fade : styles[feedback];
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.6 },
  scale: { opacity: 0.85, transform: [{ scale: 0.98 }] },
});
