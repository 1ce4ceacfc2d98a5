import { parseISO, subMinutes } from 'date-fns';

import { formatDateTime, formatTime } from '../../../utils/dates';

/** Formats a midnight deadline as 23:59 of the day before, since "Tue, 00:00" reads as if Tuesday were included. */
export function formatDeadline(deadlineAt) {
  const isMidnight = formatTime(deadlineAt) === '00:00';
  return formatDateTime(subMinutes(parseISO(deadlineAt), isMidnight ? 1 : 0), { weekday: true });
}
