import i18n from '../../locales';
import { getErrorMessage } from '../../services/errors';

/** Returns the form field for a server field path, trying `homePort.name` before `homePort`. */
function findFieldName(form, serverPath, fieldNames) {
  return [serverPath, serverPath.split('.')[0]]
    .map((path) => fieldNames[path] ?? path)
    .filter((name) => !/\.\d+$/.test(name))
    .find((name) => form.getValues(name) !== undefined);
}

/**
 * Shows a failed request in `form`: each field error beside its field, and anything else in `FormError`.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {import('../../services/api/ApiError').ApiError} error
 * @param {Record<string, string>} [fieldNames] Maps a server field or an error code to a form field, such as
 *   `{ rateMinor: 'rate', invalid_iban: 'iban' }`.
 */
export function applyServerErrors(form, error, fieldNames = {}) {
  if (fieldNames[error.code]) {
    form.setError(fieldNames[error.code], { type: 'server', message: getErrorMessage(error) });
    return;
  }

  const fieldErrors = Object.entries(error.fields ?? {}).map(([serverPath, { code, limit }]) => ({
    name: findFieldName(form, serverPath, fieldNames),
    message: i18n.t([`form.serverErrors.${code}`, `errors.${code}`, 'form.invalid'], { limit }),
  }));
  const visibleErrors = fieldErrors.filter(({ name }) => name);
  visibleErrors.forEach(({ name, message }, index) =>
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
  );

  if (visibleErrors.length === 0 || visibleErrors.length < fieldErrors.length) {
    form.setError('root.server', { type: error.code, message: getErrorMessage(error) });
  }
}
