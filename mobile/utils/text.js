import i18n from '../locales';

/** Formats the non-empty `details` as "Bosun · Antibes". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Formats one or more `names` as "ID, Insurance and Work permit". */
export function formatList(names) {
  if (names.length === 1) return names[0];
  return i18n.t('common.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
}
