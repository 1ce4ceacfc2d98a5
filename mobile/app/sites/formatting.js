import i18n from '../../locales';
import { formatDate } from '../../utils/dates';

// A check-in timestamp has the site's UTC offset, so its text is the site's local date and time.
export function getSiteDate(timestamp) {
  return timestamp.slice(0, 10);
}

export function getSiteTime(timestamp) {
  return timestamp.slice(11, 16);
}

/** Formats as "08:05" on `referenceDate`, and otherwise as "9 May, 08:05". */
export function formatSiteTimestamp(timestamp, referenceDate) {
  const date = getSiteDate(timestamp);
  return date === referenceDate ? getSiteTime(timestamp) : `${formatDate(date)}, ${getSiteTime(timestamp)}`;
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Formats as "ID, Insurance and Work permit". */
export function formatList(names) {
  if (names.length === 1) return names[0];
  return i18n.t('sites.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}

export function getSiteIcon(site) {
  return site.organization?.kind === 'company' ? 'business-outline' : 'boat-outline';
}
