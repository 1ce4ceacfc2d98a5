import {
  addDays,
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameMonth,
  isSameYear,
  parseISO,
} from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import i18n from '../locales';
import { getServerNow } from '../services/serverClock';

const RECENT_DAY_COUNT = 7;
const MAX_DURATION_HOURS = 72;

/** @typedef {string|number|Date} DateValue A `YYYY-MM-DD` date, an ISO timestamp, epoch ms or a Date. */

// parseISO reads `YYYY-MM-DD` as local midnight; the Date constructor would read it as UTC.
function parseDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local `YYYY-MM-DD` date of `value`. */
export function toCalendarDate(value) {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Counts the days from `startDate` through `endDate`. */
export function countDays(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Returns today's local `YYYY-MM-DD` date by the server clock. */
export function getToday() {
  return toCalendarDate(getServerNow());
}

/**
 * Formats as "11 May", "Tue 11 May" or "2 Sep 2032". `year` defaults to true outside the current year.
 *
 * @param {DateValue} value
 * @param {{weekday?: boolean, year?: boolean}} [options]
 */
export function formatDate(value, { weekday = false, year } = {}) {
  const date = parseDate(value);
  const hasYear = year ?? !isSameYear(date, getServerNow());
  return format(date, `${weekday ? 'EEE ' : ''}d MMM${hasYear ? ' yyyy' : ''}`);
}

/**
 * Formats as "11–15 May", "28 May – 3 Jun", "Tue 11 – Sat 15 May" or, with no `end`, "From 11 May".
 *
 * @param {string} start
 * @param {string|null} [end]
 * @param {{weekday?: boolean, year?: boolean}} [options] As for `formatDate`.
 */
export function formatDateRange(start, end, { weekday = false, year } = {}) {
  if (!end) return i18n.t('common.dates.from', { date: formatDate(start, { weekday, year }) });
  if (start === end) return formatDate(start, { weekday, year });

  const startDate = parseDate(start);
  const endDate = parseDate(end);
  if (!isSameYear(startDate, endDate)) {
    return `${formatDate(start, { weekday, year: true })} – ${formatDate(end, { weekday, year: true })}`;
  }
  const endText = formatDate(end, { weekday, year });
  if (!isSameMonth(startDate, endDate)) return `${formatDate(start, { weekday, year: false })} – ${endText}`;
  return weekday ? `${format(startDate, 'EEE d')} – ${endText}` : `${format(startDate, 'd')}–${endText}`;
}

/** Formats as "09:38". */
export function formatTime(value) {
  return format(parseDate(value), 'HH:mm');
}

/** Formats as "10 May, 09:38". Takes the options of `formatDate`. */
export function formatDateTime(value, options) {
  return `${formatDate(value, options)}, ${formatTime(value)}`;
}

/** Formats as "Today", "Yesterday" or "Tue 11 May". */
export function formatDayLabel(value, now = getServerNow()) {
  const dayCount = differenceInCalendarDays(now, parseDate(value));
  if (dayCount === 0) return i18n.t('common.dates.today');
  if (dayCount === 1) return i18n.t('common.dates.yesterday');
  return formatDate(value, { weekday: true });
}

/** Formats as "09:38" today, "Thu" within a week, and otherwise "2 May". */
export function formatListTime(value, now = getServerNow()) {
  const date = parseDate(value);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return formatTime(date);
  return dayCount < RECENT_DAY_COUNT ? format(date, 'EEE') : formatDate(date);
}

/** Formats as "Just now", "5 min ago", "13 h ago", "2 days ago" or, after a week, "2 May". */
export function formatRelativeTime(value, now = getServerNow()) {
  const minuteCount = differenceInMinutes(now, parseDate(value));
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const dayCount = Math.floor(minuteCount / minutesInDay);
  if (minuteCount < 1) return i18n.t('common.dates.justNow');
  if (hourCount < 1) return i18n.t('common.dates.minutesAgo', { count: minuteCount });
  if (dayCount < 1) return i18n.t('common.dates.hoursAgo', { count: hourCount });
  return dayCount < RECENT_DAY_COUNT
    ? i18n.t('common.dates.daysAgo', { count: dayCount })
    : formatDate(value);
}

/** Formats `end - start` as "19m", "31h 19m" or, above 72 hours, "5d 3h". A negative duration is "0m". */
export function formatDuration(start, end) {
  const minuteCount = Math.max(0, differenceInMinutes(parseDate(end), parseDate(start)));
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  if (hours === 0) return i18n.t('common.dates.minutes', { minutes });
  if (hours <= MAX_DURATION_HOURS) return i18n.t('common.dates.hoursMinutes', { hours, minutes });
  return i18n.t('common.dates.daysHours', { days: Math.floor(hours / 24), hours: hours % 24 });
}

/** Formats the time left until `deadline`, as `formatDuration` does. */
export function formatCountdown(deadline, now = getServerNow()) {
  return formatDuration(now, deadline);
}
