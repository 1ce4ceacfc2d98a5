import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../context/ThemeContext';
import Touchable from './Touchable';

const THUMB_OFFSET = 20;

/** @param {{value: boolean, onValueChange: (value: boolean) => void, label: string, disabled?: boolean}} props `label` is the accessibility label. */
export default function Switch({ value, onValueChange, label, disabled = false }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checked]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { minHeight: spacing.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  checked: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.onNavy },
  disabled: { opacity: 0.5 },
}));
