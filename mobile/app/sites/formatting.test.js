import { formatDocumentTypes } from './formatting';

it.each([
  [['ID', 'Insurance', 'Work permit'], 'ID, insurance and work permit'],
  [['Insurance', 'STCW', 'Yachtmaster Offshore'], 'Insurance, STCW and Yachtmaster Offshore'],
])('formats %j as "%s"', (types, expectedText) => {
  expect(formatDocumentTypes(types)).toBe(expectedText);
});
