import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import { Field, PickerButton } from '../../components/form';
import Pill from '../../components/Pill';
import { getErrorMessage } from '../../services/errors';
import DocumentStatus from './DocumentStatus';
import { useCacheVisitor } from './queries';
import VisitorFormSheet from './VisitorFormSheet';
import VisitorPickerSheet from './VisitorPickerSheet';

/**
 * Shows the chosen visitor, and picks or adds another in a sheet.
 *
 * @param {{siteId: string, visitorQuery: object, error?: string, onChange: (visitorId: string) => void}} props
 */
export default function VisitorField({ siteId, visitorQuery, error, onChange }) {
  const { t } = useTranslation();
  const cacheVisitor = useCacheVisitor();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [newVisitorName, setNewVisitorName] = useState(null);
  const visitor = visitorQuery.data;
  const documents = visitor?.documents ?? [];
  const hasExpiredDocument = documents.some((document) => document.expired);
  const hasValidDocuments = documents.length > 0 && !hasExpiredDocument;

  function selectVisitor(selectedVisitor) {
    setIsPickerOpen(false);
    cacheVisitor(selectedVisitor);
    onChange(selectedVisitor.id);
  }

  function openVisitorForm(name) {
    setIsPickerOpen(false);
    setNewVisitorName(name);
  }

  return (
    <Field
      label={t('sites.checkIn.visitor')}
      error={visitorQuery.isLoadingError ? getErrorMessage(visitorQuery.error) : error}
    >
      <PickerButton
        icon="person-outline"
        label={t('sites.checkIn.visitor')}
        value={visitor?.name}
        description={visitor?.company}
        placeholder={visitorQuery.isLoading ? t('common.loading') : t('sites.checkIn.chooseVisitor')}
        leading={visitor ? <Avatar user={visitor} size={40} /> : null}
        trailing={
          hasValidDocuments ? (
            <Pill tone="success" icon="checkmark-circle" label={t('sites.documents.allValid')} />
          ) : null
        }
        invalid={Boolean(error)}
        onPress={() => setIsPickerOpen(true)}
      />
      {hasExpiredDocument ? <DocumentStatus documents={documents} /> : null}
      {isPickerOpen ? (
        <VisitorPickerSheet
          siteId={siteId}
          onSelect={selectVisitor}
          onAdd={openVisitorForm}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
      {newVisitorName === null ? null : (
        <VisitorFormSheet
          siteId={siteId}
          initialName={newVisitorName}
          onSaved={selectVisitor}
          onClose={() => setNewVisitorName(null)}
        />
      )}
    </Field>
  );
}
