import i18n from '../locales';

/**
 * Returns the user's words for an error, from the `errors` objects of the locale files.
 *
 * @param {{code?: string} | null} error An `ApiError`; any other error gets the general message.
 */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.internal_error']);
}
