import { useTranslation } from 'react-i18next';

import MetaItem from '../../components/MetaItem';
import Note from '../../components/Note';
import { formatDate } from '../../utils/dates';
import { formatDocumentTypes } from './formatting';

/**
 * Warns of expired documents, and otherwise names the valid ones.
 *
 * @param {{documents: import('../../services/api/schema').VisitorDocumentDetail[]}} props
 */
export default function DocumentStatus({ documents }) {
  const { t } = useTranslation();
  const expiredDocuments = documents.filter((document) => document.expired);

  if (expiredDocuments.length > 0) {
    return (
      <Note
        tone="danger"
        icon="warning"
        title={t('sites.documents.expired', { count: expiredDocuments.length })}
      >
        {expiredDocuments.map(({ type, expiry }) => `${type}, ${formatDate(expiry)}`).join('; ')}
      </Note>
    );
  }

  const types = documents.map((document) => document.type);
  const label =
    types.length > 0
      ? t('sites.documents.valid', { types: formatDocumentTypes(types) })
      : t('sites.documents.none');
  return <MetaItem icon="document-text-outline" label={label} />;
}
