import { getCurrencyExponent, getCurrencySymbol } from '../../utils/money';

// Intl's compact notation is missing on iOS.
const ABBREVIATIONS = [
  { minimum: 999_500, divisor: 1_000_000, suffix: 'M' },
  { minimum: 10_000, divisor: 1000, suffix: 'k' },
];

/** Formats an amount to fit above a bar: "€2,016", "€12.5k" or, where the symbol is long, "12.5k". */
export function formatChartAmount(amountMinor, currency) {
  const amount = Math.round(amountMinor / 10 ** getCurrencyExponent(currency));
  const symbol = getCurrencySymbol(currency);
  const prefix = symbol.length === 1 ? symbol : '';
  const abbreviation = ABBREVIATIONS.find(({ minimum }) => amount >= minimum);
  if (!abbreviation) return `${prefix}${amount.toLocaleString('en')}`;
  return `${prefix}${Number((amount / abbreviation.divisor).toPrecision(3))}${abbreviation.suffix}`;
}
