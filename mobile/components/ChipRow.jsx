import { ScrollView, View } from 'react-native';

import { createStyles } from '../context/ThemeContext';

/**
 * Wraps chips onto several lines.
 *
 * @param {object} props Other props go to the container.
 * @param {boolean} [props.scroll] Keeps one line that scrolls through the parent's 16-point gutter.
 */
export default function ChipRow({ scroll = false, style, ...containerProps }) {
  const styles = useStyles();
  if (!scroll) return <View style={[styles.wrapped, style]} {...containerProps} />;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollContent}
      {...containerProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -4 },
  scrollContent: { alignItems: 'center', gap: 8, paddingHorizontal: spacing.gutter, paddingVertical: 4 },
}));
