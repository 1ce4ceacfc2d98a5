import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

/**
 * The outline of an input.
 *
 * @param {{focused?: boolean, invalid?: boolean, disabled?: boolean, style?: object}} props
 */
export default function InputFrame({ focused = false, invalid = false, disabled = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, disabled && styles.disabled, style]}>
      {children}
      <View style={[styles.outline, focused && styles.focused, invalid && styles.invalid]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
  // The border is an overlay, so that a change of its width does not move the content.
  outline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
