import { searchEntries } from './searchEntries';

const ENTRIES = [
  ['Chief steward/ess', 'chief stew'],
  ['Steward/ess', 'stew', 'hostess'],
  ['Seaman’s book'],
  ['Göcek'],
  ['Tromsø'],
  ['Golfe-Juan'],
  ['Powerboat 2', 'PB2'],
  ['Yachtmaster Offshore'],
];

function searchNames(query) {
  return searchEntries(ENTRIES, query, (terms) => terms).map(([name]) => name);
}

describe('searchEntries', () => {
  it.each([
    ['a synonym', 'hostess', 'Steward/ess'],
    ['without case or accents', 'GOCEK', 'Göcek'],
    ['a letter without a decomposition', 'tromso', 'Tromsø'],
    ['either apostrophe', "seaman's", 'Seaman’s book'],
    ['a hyphen as a space', 'golfe juan', 'Golfe-Juan'],
    ['despite an extra space', 'pb 2', 'Powerboat 2'],
    ['the prefixes of several words', 'yacht off', 'Yachtmaster Offshore'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it('ranks an exact match before a partial match', () => {
    expect(searchNames('stew')).toEqual(['Steward/ess', 'Chief steward/ess']);
  });

  it('returns every entry for a blank query', () => {
    expect(searchNames('  ')).toHaveLength(ENTRIES.length);
  });
});
