// A comma groups thousands only before a decimal point, because `1,250` is also a decimal number.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{3})+(?=\.))(?:\.(\d*))?$/;

/** Parses "1250.5" or "£1,250.50" as minor units of `currency`. Returns null for any other format, and for 0. */
export function parseAmount(text, currency) {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  const exponent = format.resolvedOptions().maximumFractionDigits;
  const symbol = format.formatToParts(0).find(({ type }) => type === 'currency').value;
  const [, integerText, fractionDigits = ''] = AMOUNT_PATTERN.exec(text.replace(symbol, '').trim()) ?? [];
  if (!integerText || fractionDigits.length > exponent) return null;
  return Number(integerText.replaceAll(',', '') + fractionDigits.padEnd(exponent, '0')) || null;
}
