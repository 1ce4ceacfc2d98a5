import { useTranslation } from 'react-i18next';

import TextField from './TextField';

// Digit grouping differs by country, so the mask restricts the characters and keeps the user's spacing.
const PHONE_MASK = [/[+\d]/, ...Array(23).fill(/[\d ()-]/)];

/** @param {import('./Field').FieldProps} props Other props go to `TextField`. */
export default function PhoneField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      mask={PHONE_MASK}
      placeholder={t('form.phone.placeholder')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
