import { differenceInMinutes, format, formatDistanceStrict, parseISO } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getServerNow } from '../services/client';

/** Formats a calendar date or a timestamp as "15 Apr 2032". */
export function formatDate(isoText) {
  return format(parseISO(isoText), 'd MMM yyyy');
}

export function formatDateTime(isoText) {
  return format(parseISO(isoText), 'd MMM yyyy, HH:mm');
}

/** Formats the time since `isoText` as "19 hours". */
export function formatAge(isoText) {
  return formatDistanceStrict(parseISO(isoText), getServerNow(), { roundingMethod: 'floor' });
}

/** Formats the time since `isoText` as "5 min", "30 h" or "3 d". */
export function formatShortAge(isoText) {
  const minuteCount = Math.max(differenceInMinutes(getServerNow(), parseISO(isoText)), 1);
  if (minuteCount < minutesInHour) return `${minuteCount} min`;
  if (minuteCount < 2 * minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h`;
  return `${Math.floor(minuteCount / minutesInDay)} d`;
}

export function formatMoney(amountMinor, currency) {
  const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
  return formatter.format(amountMinor / 10 ** formatter.resolvedOptions().maximumFractionDigits);
}

export function formatFileSize(byteCount) {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} KB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}

/** Formats an enum value such as `in_progress` as "In progress". */
export function formatCode(code) {
  return code[0].toUpperCase() + code.slice(1).replaceAll(/[._]/g, ' ');
}
