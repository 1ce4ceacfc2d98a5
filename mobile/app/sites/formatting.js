import { formatDate } from '../../utils/dates';
import { formatList } from '../../utils/text';

const SENTENCE_CASE_PATTERN = /^[A-Z][a-z ]+$/;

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

/** Formats as "ID, insurance and STCW". Acronyms and titles keep their capital letters. */
export function formatDocumentTypes(types) {
  return formatList(
    types.map((type, index) => (index > 0 && SENTENCE_CASE_PATTERN.test(type) ? type.toLowerCase() : type)),
  );
}

export function getSiteIcon(site) {
  return site.organization?.kind === 'company' ? 'business-outline' : 'boat-outline';
}
