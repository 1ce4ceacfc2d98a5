import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop, createStyles } from '../../../context/ThemeContext';

export const HERO_HEIGHT = 169;

/** @param {{hero: React.ReactNode, summary: React.ReactNode}} props The children are the cards. */
export default function JobDetailLayout({ hero, summary, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={{ height: HERO_HEIGHT + insets.top }}>{hero}</View>
      <View style={styles.summary}>
        <Backdrop color="surface">{summary}</Backdrop>
      </View>
      <View style={styles.cards}>{children}</View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  cards: { gap: spacing.cardGap, padding: spacing.gutter, paddingTop: spacing.cardGap },
}));
