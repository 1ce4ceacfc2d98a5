import i18n from '../locales';

// Constructing an Intl.NumberFormat is slow on Hermes, so instances are reused.
const formatters = new Map();

function getFormatter(currency, fractionDigits) {
  const key = `${currency}:${fractionDigits}`;
  if (!formatters.has(key)) {
    const digitOptions = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
    formatters.set(key, new Intl.NumberFormat('en', { style: 'currency', currency, ...digitOptions }));
  }
  return formatters.get(key);
}

/** Returns the number of minor-unit digits of `currency`: 2 for EUR, 0 for JPY. */
export function getCurrencyExponent(currency) {
  return getFormatter(currency).resolvedOptions().maximumFractionDigits;
}

/** Returns the prefix that `formatMoney` uses for `currency`, such as "€", "A$" or "CHF". */
export function getCurrencySymbol(currency) {
  return getFormatter(currency, 0).format(0).replace('0', '').trim();
}

/**
 * Formats as "€1,000" or "€19.99". With `exact`, a whole amount keeps its decimals: "€1,000.00".
 *
 * @param {number} amountMinor
 * @param {string} currency An ISO 4217 code.
 * @param {{exact?: boolean}} [options]
 */
export function formatMoney(amountMinor, currency, { exact = false } = {}) {
  const exponent = getCurrencyExponent(currency);
  const minorPerMajor = 10 ** exponent;
  const fractionDigits = exact || amountMinor % minorPerMajor !== 0 ? exponent : 0;
  return getFormatter(currency, fractionDigits)
    .format(amountMinor / minorPerMajor)
    .replace('-', '−');
}

/**
 * Formats as "€180 a day".
 *
 * @param {number} rateMinor
 * @param {string} currency
 * @param {'hour'|'day'|'month'|'fixed'} rateUnit
 */
export function formatRate(rateMinor, currency, rateUnit) {
  return i18n.t(`common.rate.${rateUnit}`, { amount: formatMoney(rateMinor, currency) });
}
