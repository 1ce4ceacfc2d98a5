import { addDays, endOfMonth, endOfYear, startOfMonth, startOfYear, subMonths, subYears } from 'date-fns';

import { toCalendarDate } from '../../utils/dates';

/** @returns {{name: string, startDate: string, endDate: string}[]} Inclusive ranges that end by `now`. */
export function listStatementPeriods(now) {
  const lastMonth = subMonths(now, 1);
  const lastYear = subYears(now, 1);
  return [
    ['thisMonth', startOfMonth(now), now],
    ['lastMonth', startOfMonth(lastMonth), endOfMonth(lastMonth)],
    ['thisYear', startOfYear(now), now],
    ['lastYear', startOfYear(lastYear), endOfYear(lastYear)],
    ['last12Months', addDays(lastYear, 1), now],
  ].map(([name, start, end]) => ({ name, startDate: toCalendarDate(start), endDate: toCalendarDate(end) }));
}
