// Letters that have no Unicode decomposition into a base letter and an accent.
const BASE_LETTERS = { æ: 'ae', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };
const NO_MATCH = Infinity;

/** Lowercase `text`, remove accents, apostrophes and periods, and collapse other separators to a space. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`.]/g, '')
    .replace(/[æðđħıłøœß]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[\s/(),-]+/g, ' ')
    .trim();
}

/** Returns 0 for an exact match, 1 for a prefix, 2 for a word prefix, 3 for a substring, else NO_MATCH. */
function rankTerm(term, normalizedQuery) {
  const normalizedTerm = normalizeSearchText(term);
  if (normalizedTerm === normalizedQuery) return 0;
  if (normalizedTerm.startsWith(normalizedQuery)) return 1;
  if (normalizedQuery.split(' ').every((word) => ` ${normalizedTerm}`.includes(` ${word}`))) return 2;
  return normalizedTerm.replaceAll(' ', '').includes(normalizedQuery.replaceAll(' ', '')) ? 3 : NO_MATCH;
}

/**
 * Returns the entries with a term that matches `query`, best match first. Ties keep their order.
 *
 * @template Entry
 * @param {Entry[]} entries
 * @param {string} query
 * @param {(entry: Entry) => string[]} getTerms Returns the entry's name, then its synonyms.
 * @returns {Entry[]}
 */
export function searchEntries(entries, query, getTerms) {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;

  // A match on the name outranks the same kind of match on a synonym.
  const rankEntry = (entry) =>
    Math.min(...getTerms(entry).map((term, index) => rankTerm(term, normalizedQuery) + (index ? 0.5 : 0)));
  return entries
    .map((entry) => ({ entry, rank: rankEntry(entry) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}
