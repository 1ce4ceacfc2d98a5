import { useTranslation } from 'react-i18next';

import { PhoneField, TextField } from '../../components/form';

/** @param {{channel: 'email' | 'phone'}} props Other props go to `TextField`. */
export default function RecipientField({ channel, ...fieldProps }) {
  const { t } = useTranslation();
  if (channel === 'phone') return <PhoneField label={t('auth.welcome.phone')} {...fieldProps} />;

  return (
    <TextField
      label={t('auth.welcome.email')}
      placeholder={t('auth.welcome.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
