import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createStyles, useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primaryText' },
  destructive: { background: 'dangerSoft', foreground: 'danger' },
  outline: { background: 'transparent', foreground: 'textPrimary' },
  disabled: { background: 'surfaceMuted', foreground: 'textTertiary' },
};
const NAVY_VARIANTS = { ...VARIANTS, secondary: { background: 'navyRaised', foreground: 'onNavy' } };

/**
 * @param {object} props Other props go to `Pressable`.
 * @param {string} props.label
 * @param {'primary'|'secondary'|'destructive'|'outline'} [props.variant]
 * @param {'regular'|'small'} [props.size]
 * @param {string} [props.icon]
 * @param {boolean} [props.round]
 * @param {boolean} [props.loading] Replaces the label with a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.dimmed] Looks disabled but takes presses, so that `onPress` can explain why.
 */
export default function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  round = false,
  loading = false,
  disabled = false,
  dimmed = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors, isOnNavy } = useTheme();
  const appearance = disabled || dimmed ? 'disabled' : variant;
  const { background, foreground } = (isOnNavy ? NAVY_VARIANTS : VARIANTS)[appearance];

  return (
    <Touchable
      feedback="scale"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        appearance === 'outline' && styles.outline,
        round && styles.round,
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, loading && styles.invisible]}>
        {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
        <Text variant={size === 'small' ? 'label' : 'headline'} color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
      {loading ? <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} /> : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { justifyContent: 'center', paddingVertical: 8, borderRadius: radii.control },
  regular: { minHeight: 52, paddingHorizontal: 18 },
  small: { minHeight: spacing.touchTarget, paddingHorizontal: 14 },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  round: { borderRadius: radii.round },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  invisible: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
