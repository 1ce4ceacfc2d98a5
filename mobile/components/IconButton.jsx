import { createStyles } from '../context/ThemeContext';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  muted: 'textPrimary',
  secondary: 'primaryText',
  primary: 'onPrimary',
  floating: 'navy',
};

/**
 * @param {object} props Other props go to `Pressable`.
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {'plain'|'muted'|'secondary'|'primary'|'floating'} [props.variant] `floating` is a white disc for use over art.
 * @param {string} [props.color] Overrides the variant's icon color token.
 * @param {number} [props.badgeCount]
 * @param {'danger'|'primary'} [props.badgeTone]
 */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  badgeCount = 0,
  badgeTone,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const isPlain = variant === 'plain';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && !isPlain && styles.muted, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={isPlain ? 24 : 22} color={disabled ? 'textTertiary' : color} />
      <CountBadge
        ringed
        count={badgeCount}
        tone={badgeTone}
        style={isPlain ? styles.iconBadge : styles.cornerBadge}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    width: spacing.touchTarget,
    height: spacing.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  secondary: { backgroundColor: colors.primarySoft },
  primary: { borderRadius: radii.round, backgroundColor: colors.primary },
  floating: { borderRadius: radii.round, backgroundColor: colors.onNavy, ...shadows.card },
  iconBadge: { position: 'absolute', top: 3, right: 2 },
  cornerBadge: { position: 'absolute', top: -6, right: -6 },
}));
