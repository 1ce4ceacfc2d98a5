import { useTranslation } from 'react-i18next';

import TextField from './TextField';

/** A one-digit hour, as in `8` or `1:30`, gets its leading zero. */
function getTimeMask(text = '') {
  const hourTens = /^([3-9]|\d:)/.test(text) ? '0' : /[0-2]/;
  return [hourTens, /\d/, ':', /[0-5]/, /\d/];
}

/**
 * A 24-hour `HH:mm` time.
 *
 * @param {import('./Field').FieldProps} props Other props go to `TextField`.
 */
export default function TimeField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="time-outline"
      mask={getTimeMask}
      placeholder={t('form.time.placeholder')}
      inputMode="numeric"
      {...props}
    />
  );
}
