import { syncServerClock } from '../services/serverClock';
import { formatCountdown, formatDate, formatDateRange, formatListTime, formatRelativeTime } from './dates';

// A timestamp without an offset is local time.
const NOW = new Date('2027-05-10T12:00:00');

beforeEach(() => syncServerClock(NOW.toISOString()));

it('keeps the day of a calendar date west of UTC', () => {
  expect(formatDate('2027-03-10')).toBe('10 Mar');
});

it('adds the year outside the current year', () => {
  expect(formatDate('2032-09-02')).toBe('2 Sep 2032');
});

it.each([
  ['2027-05-11', '2027-05-15', '11–15 May'],
  ['2027-05-28', '2027-06-03', '28 May – 3 Jun'],
  ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
  ['2027-05-11', '2027-05-11', '11 May'],
  ['2027-05-11', null, 'From 11 May'],
])('formats the range from %s to %s as %s', (start, end, expectedText) => {
  expect(formatDateRange(start, end)).toBe(expectedText);
});

it('adds both weekdays to a range', () => {
  expect(formatDateRange('2027-05-11', '2027-05-15', { weekday: true })).toBe('Tue 11 – Sat 15 May');
});

it.each([
  ['2027-05-10T09:38:00', '09:38'],
  ['2027-05-06T09:38:00', 'Thu'],
  ['2027-05-02T09:38:00', '2 May'],
])('formats the list time %s as %s', (timestamp, expectedText) => {
  expect(formatListTime(timestamp)).toBe(expectedText);
});

it.each([
  ['2027-05-10T11:59:40', 'Just now'],
  ['2027-05-10T11:55:00', '5 min ago'],
  ['2027-05-09T23:00:00', '13 h ago'],
  ['2027-05-08T11:00:00', '2 days ago'],
])('formats %s relative to the server clock as %s', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp)).toBe(expectedText);
});

it.each([
  ['2027-05-11T19:19:00', '31h 19m'],
  ['2027-05-15T15:00:00', '5d 3h'],
  ['2027-05-10T11:00:00', '0m'],
])('formats the countdown to %s as %s', (deadline, expectedText) => {
  expect(formatCountdown(deadline, NOW)).toBe(expectedText);
});
