/** Parses "1250.5" as minor units of `currency`. Returns null for any other format, and for 0. */
export function parseAmount(text, currency) {
  const exponent = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;
  const [, integerDigits, fractionDigits = ''] = /^(\d+)(?:\.(\d*))?$/.exec(text.trim()) ?? [];
  if (!integerDigits || fractionDigits.length > exponent) return null;
  return Number(integerDigits + fractionDigits.padEnd(exponent, '0')) || null;
}
