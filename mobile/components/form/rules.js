import { array, mixed, number, setLocale, string } from 'yup';

import {
  MAX_AMOUNT_MINOR,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TAG_COUNT,
} from '../../config/limits';
import i18n from '../../locales';
import { countCodePoints } from '../../utils/countCodePoints';
import { formatMoney, getCurrencyExponent } from '../../utils/money';
import { parseMoneyInput } from '../../utils/parseMoneyInput';

/** Returns a yup message that is translated when the rule fails. */
export function createMessage(key, values) {
  return () => i18n.t(key, values);
}

setLocale({
  mixed: {
    required: createMessage('form.required'),
    notNull: createMessage('form.required'),
    notType: createMessage('form.invalid'),
    oneOf: createMessage('form.invalid'),
  },
  array: {
    min: ({ min }) => i18n.t('form.tooFew', { limit: min }),
    max: ({ max }) => i18n.t('form.tooMany', { limit: max }),
  },
});

/** Trimmed text of at most `limit` code points. */
export function createTextRule(limit) {
  return string()
    .trim()
    .test('length', createMessage('form.tooLong', { limit }), (text) => countCodePoints(text ?? '') <= limit);
}

export function createIntegerRule(min, max) {
  const message = createMessage('form.wholeNumber', { min, max });
  return number()
    .transform((value, originalValue) => (originalValue === '' ? null : value))
    .nullable()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

/** The text of a `MoneyField`, in the currency of the sibling field `currencyName`. */
export function createMoneyRule(currencyName = 'currency') {
  return string()
    .trim()
    .test('amount', (text, { parent, createError }) => {
      if (!text) return true;
      const currency = parent[currencyName];
      const { error } = parseMoneyInput(text, currency);
      if (!error) return true;
      const exponent = getCurrencyExponent(currency);
      const limit = formatMoney(MAX_AMOUNT_MINOR, currency);
      return createError({ message: createMessage(`form.money.${error}`, { currency, exponent, limit }) });
    });
}

export const shortTextRule = createTextRule(MAX_SHORT_TEXT_LENGTH).transform(
  (text) => text && text.replace(/\s+/g, ' '),
);
export const longTextRule = createTextRule(MAX_LONG_TEXT_LENGTH);
export const tagsRule = array(string()).max(MAX_TAG_COUNT);
export const locationRule = mixed().nullable();
export const dateRule = string().nullable();

/** A date that is not before the sibling field `startName`. */
export function createEndDateRule(startName = 'start') {
  return dateRule.test(
    'order',
    createMessage('form.date.endBeforeStart'),
    (end, { parent }) => !end || !parent[startName] || end >= parent[startName],
  );
}

/** `HH:mm`. Empty text becomes null. */
export const timeRule = string()
  .nullable()
  .transform((text) => text || null)
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: createMessage('form.time.invalid') });

export const emailRule = string()
  .trim()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: createMessage('form.email.invalid'),
    excludeEmptyString: true,
  });

/** An international number. The server decides whether it is possible in its country. */
export const phoneRule = string()
  .trim()
  .test('phone', (text, { createError }) => {
    if (!text) return true;
    if (!/^(\+|00)/.test(text))
      return createError({ message: createMessage('form.phone.missingCountryCode') });
    return (
      /^(00)?\d{7,16}$/.test(text.replace(/\D/g, '')) ||
      createError({ message: createMessage('form.phone.invalid') })
    );
  });
