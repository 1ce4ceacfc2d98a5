import { MAX_AMOUNT_MINOR } from '../config/limits';

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Split `text` into its integer and fraction digits. A single `.` or `,` is always the decimal mark. */
function splitAmount(text) {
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

/**
 * Parse a typed amount into integer minor units, without floating-point arithmetic.
 *
 * Either `.` or `,` is the decimal mark, because some decimal keypads have only one of them. `1.500` is
 * therefore rejected as ambiguous: it means 1500 in some locales and 1.5 in others.
 *
 * @param {string} text
 * @param {number} exponent The currency's ISO 4217 exponent.
 * @returns {{ amountMinor: number, error: null } | { amountMinor: null, error: 'empty' | 'invalid' |
 *   'notPositive' | 'ambiguous' | 'tooManyDecimals' | 'wholeOnly' | 'tooLarge' }}
 */
export function parseMoneyInput(text, exponent) {
  const createFailure = (error) => ({ amountMinor: null, error });
  const normalizedText = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  if (normalizedText === '') return createFailure('empty');
  if (/^[-−]/.test(normalizedText)) return createFailure('notPositive');

  const parts = splitAmount(normalizedText);
  if (!parts) return createFailure('invalid');

  const { integerDigits, fractionDigits } = parts;
  if (fractionDigits.length > exponent) {
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(normalizedText)) return createFailure('ambiguous');
    return createFailure(exponent === 0 ? 'wholeOnly' : 'tooManyDecimals');
  }

  const amountMinor = Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
  if (amountMinor === 0) return createFailure('notPositive');
  if (amountMinor > MAX_AMOUNT_MINOR) return createFailure('tooLarge');
  return { amountMinor, error: null };
}

/**
 * Format minor units as text that `parseMoneyInput` accepts, to prefill a form: 18000 is `180`.
 *
 * @param {number} amountMinor
 * @param {number} exponent
 */
export function formatMoneyInput(amountMinor, exponent) {
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  const integerDigits = digits.slice(0, digits.length - exponent);
  const fractionDigits = digits.slice(integerDigits.length);
  return Number(fractionDigits) === 0 ? integerDigits : `${integerDigits}.${fractionDigits}`;
}
