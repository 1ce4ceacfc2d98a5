import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { MAX_HEADING_FONT_SCALES } from '../config/theme';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useTheme } from '../context/ThemeContext';

/**
 * @param {object} props Other props go to React Native's `Text`.
 * @param {string} [props.variant] A key of `theme.typography`.
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {'regular'|'medium'|'semibold'|'bold'} [props.weight] Overrides the variant's weight.
 * @param {'left'|'center'|'right'} [props.align]
 * @param {boolean} [props.tabular] Uses fixed-width figures.
 */
export default function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}) {
  const { colors, fonts, typography } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_HEADING_FONT_SCALES[variant] ?? maxFontScale)}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
