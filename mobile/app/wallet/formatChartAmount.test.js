import { formatChartAmount } from './formatChartAmount';

it.each([
  [201649, 'EUR', '€2,016'],
  [1250000, 'CHF', '12.5k'],
  [999900, 'JPY', '¥1M'],
])('formats the chart label of %d %s as %s', (amountMinor, currency, expectedLabel) => {
  expect(formatChartAmount(amountMinor, currency)).toBe(expectedLabel);
});
