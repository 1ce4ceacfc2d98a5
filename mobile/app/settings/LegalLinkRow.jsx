import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '../auth/queries';
import ExternalLinkRow from './ExternalLinkRow';

const DOCUMENTS = {
  terms: { icon: 'document-text-outline', urlKey: 'termsUrl' },
  privacy: { icon: 'lock-closed-outline', urlKey: 'privacyUrl' },
};

/** @param {{name: keyof typeof DOCUMENTS}} props The row is disabled until the server's URL has loaded. */
export default function LegalLinkRow({ name }) {
  const { t } = useTranslation();
  const { icon, urlKey } = DOCUMENTS[name];
  const url = useConfigQuery().data?.[urlKey];
  return <ExternalLinkRow icon={icon} title={t(`settings.support.${name}`)} url={url} disabled={!url} />;
}
