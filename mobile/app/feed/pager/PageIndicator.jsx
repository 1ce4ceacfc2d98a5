import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../context/ThemeContext';
import { useHeaderInset } from './useHeaderInset';

const MAX_MARK_COUNT = 5;

/**
 * One mark for each of the pages around `pageIndex`.
 *
 * @param {{pageIndex: number, pageCount: number}} props
 */
export default function PageIndicator({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useHeaderInset();
  if (pageCount < 2) return null;

  const markCount = Math.min(pageCount, MAX_MARK_COUNT);
  const firstIndex = Math.min(Math.max(0, pageIndex - Math.floor(markCount / 2)), pageCount - markCount);
  const indexes = Array.from({ length: markCount }, (_value, offset) => firstIndex + offset);

  return (
    <View
      accessible
      role="img"
      aria-label={t('feed.page', { page: pageIndex + 1, pageCount })}
      style={[styles.indicator, { top }]}
    >
      {indexes.map((index) => (
        <View key={index} style={[styles.mark, index === pageIndex && styles.currentMark]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    right: 5,
    gap: 4,
    marginTop: 18,
    padding: 2,
    borderRadius: 4,
    backgroundColor: `${colors.navy}66`,
    pointerEvents: 'none',
  },
  mark: { width: 4, height: 6, borderRadius: 2, opacity: 0.45, backgroundColor: colors.onNavy },
  currentMark: { height: 22, opacity: 1 },
}));
