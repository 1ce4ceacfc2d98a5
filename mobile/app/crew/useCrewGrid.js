import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const MIN_CARD_WIDTH = 130;

/** Returns two columns, or one when large text would not fit in two. */
export function useCrewGrid() {
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fullWidth = width - 2 * spacing.gutter;
  const halfWidth = (fullWidth - spacing.cardGap) / 2;
  return halfWidth >= MIN_CARD_WIDTH * fontScale
    ? { columnCount: 2, cardWidth: halfWidth }
    : { columnCount: 1, cardWidth: fullWidth };
}
