import { useContext, useLayoutEffect, useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { createStyles, useTheme } from '../context/ThemeContext';

/**
 * A themed input with no outline. Takes the props of React Native's `TextInput`.
 *
 * Inside a `Sheet`, a `value` owned by the screen arrives one commit after the keystroke. The typed
 * text is rendered for that commit, because a stale `value` would reset the native text and caret.
 */
export default function TextInput({ value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [pendingText, setPendingText] = useState(null);

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with the portal's update.
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  function handleChangeText(text) {
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  input: {
    padding: 0,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
