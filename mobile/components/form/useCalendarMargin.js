import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const DAYS_PER_WEEK = 7;

/**
 * Returns the horizontal margin, zero or negative, that keeps each day a full touch target on a narrow phone.
 *
 * @param {number} inset The distance from the screen edge to the calendar.
 */
export function useCalendarMargin(inset) {
  const { width } = useWindowDimensions();
  const { spacing } = useTheme();
  return Math.min(0, (width - DAYS_PER_WEEK * spacing.touchTarget) / 2 - inset);
}
