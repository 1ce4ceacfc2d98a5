import { parseISO, subDays } from 'date-fns';

import { toCalendarDate } from '../../utils/dates';

/** Returns the inclusive range of `dayCount` days that ends on `today`. */
export function getRecentRange(today, dayCount) {
  return { start: toCalendarDate(subDays(parseISO(today), dayCount - 1)), end: today };
}

export function isSameRange(first, second) {
  return first.start === second.start && first.end === second.end;
}
