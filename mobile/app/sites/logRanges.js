import { shiftDate } from '../../utils/dates';

/** Returns the inclusive range of `dayCount` days that ends on `today`. */
export function getRecentRange(today, dayCount) {
  return { start: shiftDate(today, 1 - dayCount), end: today };
}

export function isSameRange(first, second) {
  return first.start === second.start && first.end === second.end;
}
