import { splitRules } from './schemas';

it.each([
  ['1. Hard hats on.\r\n\r\n2) No smoking.\n• No drones.', ['Hard hats on.', 'No smoking.', 'No drones.']],
  ['2.5 m height limit', ['2.5 m height limit']],
  [' ', []],
])('splits %j into %j', (text, expectedRules) => {
  expect(splitRules(text)).toEqual(expectedRules);
});
