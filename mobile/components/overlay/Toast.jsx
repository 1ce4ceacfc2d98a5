import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createStyles } from '../../context/ThemeContext';
import Icon from '../Icon';
import Text from '../Text';

const TOAST_DURATION_MS = 4000;
const ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  error: 'alert-circle-outline',
};

/**
 * @param {object} props
 * @param {{message: string, tone: keyof typeof ICONS}} props.toast
 * @param {number|null} props.anchorY The window coordinate of the top of the bottom bar.
 * @param {() => void} props.onExpire
 */
export default function Toast({ toast, anchorY, onExpire }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onExpire, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <View style={[styles.container, { height: anchorY ?? '90%' }]}>
      <Animated.View accessible role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon name={ICONS[toast.tone]} color="accent" />
        <Text variant="bodySmall" color="onNavy" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    top: 0,
    right: spacing.gutter,
    left: spacing.gutter,
    justifyContent: 'flex-end',
    paddingBottom: 12,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.navyFill,
    ...shadows.floating,
  },
  message: { flex: 1 },
}));
