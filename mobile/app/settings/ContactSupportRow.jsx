import { useTranslation } from 'react-i18next';

import ExternalLinkRow from './ExternalLinkRow';

/** @param {{email: string}} props */
export default function ContactSupportRow({ email }) {
  const { t } = useTranslation();
  return (
    <ExternalLinkRow
      icon="help-buoy-outline"
      title={t('settings.support.contact')}
      subtitle={email}
      url={`mailto:${email}`}
    />
  );
}
