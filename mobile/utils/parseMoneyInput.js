import { MAX_AMOUNT_MINOR } from '../config/limits';
import { findCurrencies } from './currencyMarks';
import { getCurrencyExponent } from './money';

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
// The text before the number, the number, and the text after it.
const MARKED_AMOUNT = /^([^\d.,]*)(.*?)([^\d.,]*)$/;

/** Converts full-width characters, and removes the invisible ones that pasted text carries. */
function normalizeText(text) {
  return (
    text
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/’/g, "'")
      // The period of an abbreviation, as in `Fr. 180`, and the dash for zero cents, as in `180.–`.
      .replace(/([a-z])\./gi, '$1 ')
      .replace(/(\d)[.,][-–—]+(?=\D*$)/, '$1')
      .trim()
  );
}

/** Splits `text` into its integer and fraction digits. A single `.` or `,` is always the decimal mark. */
function splitDigits(text) {
  const plainMatch = PLAIN_AMOUNT.exec(text);
  if (plainMatch && /\d/.test(text)) {
    return { integerDigits: plainMatch[1], fractionDigits: plainMatch[2] ?? '' };
  }
  const groupedMatch = GROUPED_AMOUNT.exec(text);
  if (groupedMatch) {
    return { integerDigits: groupedMatch[1].replace(/\D/g, ''), fractionDigits: groupedMatch[3] ?? '' };
  }
  return null;
}

function createFailure(error) {
  return { amountMinor: null, error };
}

function parseNumber(text, exponent) {
  if (AMBIGUOUS_AMOUNT.test(text)) {
    // Without minor units, the mark can only separate thousands.
    return exponent === 0 ? parseNumber(text.replace(/\D/, ''), exponent) : createFailure('ambiguous');
  }
  const digits = splitDigits(text);
  if (!digits) return createFailure('invalid');

  const { integerDigits, fractionDigits } = digits;
  if (fractionDigits.length > exponent)
    return createFailure(exponent === 0 ? 'wholeOnly' : 'tooManyDecimals');

  const amountMinor = Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
  if (amountMinor === 0) return createFailure('notPositive');
  if (amountMinor > MAX_AMOUNT_MINOR) return createFailure('tooLarge');
  return { amountMinor, error: null };
}

/**
 * Parses a typed or pasted amount into integer minor units, without floating-point arithmetic. The symbol,
 * name or code of `currency` may stand before or after the number.
 *
 * Either `.` or `,` is the decimal mark, because some decimal keypads have only one of them. `1.500` is
 * therefore rejected as ambiguous: it means 1500 in some locales and 1.5 in others.
 *
 * @param {string} text
 * @param {string} currency An ISO 4217 code.
 * @returns {{ amountMinor: number, error: null } | { amountMinor: null, error: 'invalid' | 'otherCurrency' |
 *   'notPositive' | 'ambiguous' | 'tooManyDecimals' | 'wholeOnly' | 'tooLarge' }}
 */
export function parseMoneyInput(text, currency) {
  const [, prefix, number, suffix] = MARKED_AMOUNT.exec(normalizeText(text));
  if (/[-−]/.test(prefix)) return createFailure('notPositive');

  for (const mark of `${prefix} ${suffix}`.split(' ').filter(Boolean)) {
    const currencies = findCurrencies(mark);
    if (currencies.length === 0) return createFailure('invalid');
    if (!currencies.includes(currency)) return createFailure('otherCurrency');
  }
  return parseNumber(number, getCurrencyExponent(currency));
}

/**
 * Formats minor units as text that `parseMoneyInput` accepts, to prefill a form: 18000 of EUR is `180`.
 *
 * @param {number} amountMinor
 * @param {string} currency
 */
export function formatMoneyInput(amountMinor, currency) {
  const exponent = getCurrencyExponent(currency);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  const integerDigits = digits.slice(0, digits.length - exponent);
  const fractionDigits = digits.slice(integerDigits.length);
  return Number(fractionDigits) === 0 ? integerDigits : `${integerDigits}.${fractionDigits}`;
}
