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

export function getSiteIcon(site) {
  return site.organization?.kind === 'company' ? 'business-outline' : 'boat-outline';
}
