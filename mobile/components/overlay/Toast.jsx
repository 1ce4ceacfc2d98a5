import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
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
 * @param {() => void} props.onExpire
 */
export default function Toast({ toast, onExpire }) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onExpire, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onExpire]);

  return (
    <Animated.View accessible role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
      <Icon name={ICONS[toast.tone]} color="accent" />
      <Text variant="bodySmall" color="onNavy" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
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
