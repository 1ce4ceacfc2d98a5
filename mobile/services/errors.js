import i18n from '../locales';

/**
 * Returns the user's words for an error, from the `errors` objects of the locale files.
 *
 * @param {{code?: string} | null} error An `ApiError`; any other error gets the general message.
 * @param {Record<string, unknown>} [values] Values to interpolate, such as `{limit}`.
 */
export function getErrorMessage(error, values) {
  return i18n.t([`errors.${error?.code}`, 'errors.internal_error'], values);
}
