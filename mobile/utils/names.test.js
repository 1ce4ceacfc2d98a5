import { getInitials } from './names';

it.each([
  ['Capt. Tom Averill', 'TA'],
  ['élodie de la Tour', 'ÉT'],
  ['J. Moreau', 'JM'],
  ['Sipho', 'S'],
  ['⛵Zoë O’Neill ⚓', 'ZO'],
  ['⚓', '⚓'],
  ['𠮷田 太郎', '𠮷太'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
