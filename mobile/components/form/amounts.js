import { formatMoneyInput, parseMoneyInput } from '../../utils/parseMoneyInput';

/** Returns the minor units of a `MoneyField` value, or null when `text` is not a valid amount. */
export function getAmountMinor(text, currency) {
  return parseMoneyInput(text ?? '', currency).amountMinor;
}

/** Returns the `MoneyField` value for `amountMinor`. A missing amount is empty text. */
export function getAmountText(amountMinor, currency) {
  return amountMinor ? formatMoneyInput(amountMinor, currency) : '';
}
