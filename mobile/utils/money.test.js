import { formatMoney, formatRate } from './money';

it.each([
  [100000, 'EUR', '€1,000'],
  [1999, 'USD', '$19.99'],
  [15050, 'GBP', '£150.50'],
  [15050, 'JPY', '¥15,050'],
  [-10000, 'EUR', '−€100'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

it('keeps the decimals of a whole amount when exact', () => {
  expect(formatMoney(90000, 'EUR', { exact: true })).toBe('€900.00');
});

it('names the unit of a rate', () => {
  expect(formatRate(2500, 'EUR', 'hour')).toBe('€25 an hour');
});
