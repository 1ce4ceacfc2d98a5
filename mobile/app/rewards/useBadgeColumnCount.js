import { useWindowDimensions } from 'react-native';

// Includes a share of the gutters and the card's padding.
const MIN_COLUMN_WIDTH = 75;

export function useBadgeColumnCount(maxColumnCount = 5) {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.min(maxColumnCount, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale))));
}
