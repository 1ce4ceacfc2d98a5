import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const FOREGROUNDS = { unselected: 'textPrimary', selected: 'onPrimary', tag: 'primaryText' };

function getAppearance(selected, removable) {
  if (selected) return 'selected';
  return removable ? 'tag' : 'unselected';
}

/**
 * @param {object} props Other props go to `Pressable`.
 * @param {string} props.label
 * @param {boolean} [props.selected]
 * @param {'button'|'radio'|'checkbox'|'switch'} [props.role]
 * @param {boolean} [props.checkMark] Replaces `icon` with a check mark while selected. On for a checkbox.
 * @param {string} [props.icon]
 * @param {boolean} [props.dropdown] Adds a chevron.
 * @param {boolean} [props.removable] Adds a cross, and is announced as "Remove {label}".
 * @param {boolean} [props.dense] Narrow padding, for a fixed set that fills one row.
 */
export default function Chip({
  label,
  selected = false,
  role = 'button',
  checkMark = role === 'checkbox',
  icon,
  dropdown = false,
  removable = false,
  dense = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = getAppearance(selected, removable);
  const foreground = FOREGROUNDS[appearance];
  const leadingIcon = checkMark && selected ? 'checkmark-sharp' : icon;
  const stateProps = role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Touchable
      role={role}
      aria-label={removable ? t('common.removeItem', { label }) : label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...stateProps}
      {...pressableProps}
    >
      <View style={[styles.chip, styles[appearance], dense && styles.dense]}>
        {leadingIcon ? <Icon name={leadingIcon} size={16} color={foreground} /> : null}
        <Text
          variant="label"
          weight={appearance === 'unselected' ? 'medium' : 'semibold'}
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {dropdown ? <Icon name="chevron-down" size={14} color={foreground} /> : null}
        {removable ? <Icon name="close" size={14} color={foreground} /> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ backdrop, colors, radii, spacing }) => ({
  // The padding extends the 36-point chip to a 44-point target without changing the layout.
  target: { maxWidth: '100%', marginVertical: -4, paddingVertical: 4 },
  chip: {
    minWidth: spacing.touchTarget,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  unselected:
    backdrop === 'background'
      ? { borderColor: colors.border, backgroundColor: colors.surface }
      : { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary },
  tag: { backgroundColor: colors.primarySoft },
  dense: { paddingHorizontal: 6 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
