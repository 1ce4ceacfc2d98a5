import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {
  applyServerErrors,
  FormError,
  PhoneField,
  TextField,
  useGuardedClose,
  useValidatedForm,
} from '../../components/form';
import Note from '../../components/Note';
import Sheet from '../../components/Sheet';
import { useConfirm, useToast } from '../../context/OverlayContext';
import { formatList } from '../../utils/text';
import DocumentsField from './DocumentsField';
import { useArchiveVisitor, useSaveVisitor } from './mutations';
import { visitorSchema } from './schemas';

function getFormValues({ name, company = '', service = '', phone = '', documents = [] }) {
  const editableDocuments = documents
    .filter((document) => !document.verified)
    .map(({ type, expiry }) => ({ type, expiry }));
  return { name, company, service, phone, documents: editableDocuments };
}

/**
 * Edits `visitor`, or adds a visitor when it is undefined. Mount it only while it is open.
 *
 * @param {object} props
 * @param {string} props.siteId
 * @param {import('../../services/api/schema').VisitorDetail} [props.visitor]
 * @param {string} [props.initialName]
 * @param {(visitor: import('../../services/api/schema').VisitorDetail) => void} [props.onSaved] Replaces the toast.
 * @param {() => void} props.onClose
 */
export default function VisitorFormSheet({ siteId, visitor, initialName = '', onSaved, onClose }) {
  const { t } = useTranslation();
  const form = useValidatedForm(visitorSchema, getFormValues(visitor ?? { name: initialName }));
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const saveVisitor = useSaveVisitor(siteId, visitor?.id);
  const archiveVisitor = useArchiveVisitor(siteId);
  const confirm = useConfirm();
  const showToast = useToast();
  const verifiedTypes = visitor?.documents.filter(({ verified }) => verified).map(({ type }) => type) ?? [];

  const handleSave = form.handleSubmit(async (details) => {
    try {
      const savedVisitor = await saveVisitor.mutateAsync(details);
      onClose();
      if (onSaved) onSaved(savedVisitor);
      else showToast(t('sites.visitorForm.saved', { name: savedVisitor.name }), { tone: 'success' });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  async function handleArchive() {
    const isConfirmed = await confirm({
      title: t('sites.visitorForm.archiveTitle', { name: visitor.name }),
      message: t('sites.visitorForm.archiveMessage'),
      confirmLabel: t('sites.visitorForm.archive'),
      destructive: true,
    });
    if (isConfirmed) archiveVisitor.mutate(visitor.id, { onSuccess: onClose });
  }

  const handleClose = useGuardedClose(isDirty, onClose);

  const footer = (
    <>
      <FormError control={control} summary />
      <ButtonRow>
        {visitor && !visitor.archived ? (
          <Button
            variant="destructive"
            label={t('sites.visitorForm.archive')}
            loading={archiveVisitor.isPending}
            onPress={handleArchive}
          />
        ) : null}
        <Button label={t('sites.visitorForm.save')} loading={isSubmitting} onPress={handleSave} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      visible
      onClose={handleClose}
      title={visitor ? t('sites.visitorForm.editTitle') : t('sites.visitorForm.newTitle')}
      footer={footer}
    >
      <TextField
        control={control}
        name="name"
        label={t('sites.visitorForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        optional
        control={control}
        name="company"
        label={t('sites.filters.company')}
        autoCapitalize="words"
      />
      <TextField
        optional
        control={control}
        name="service"
        label={t('sites.filters.service')}
        placeholder={t('sites.visitorForm.servicePlaceholder')}
      />
      <PhoneField
        optional
        control={control}
        name="phone"
        label={t('sites.visitorForm.phone')}
        autoComplete="off"
      />
      {verifiedTypes.length > 0 ? (
        <Note icon="shield-checkmark" title={t('sites.visitorForm.verified')}>
          {formatList(verifiedTypes)}
        </Note>
      ) : null}
      <DocumentsField control={control} />
    </Sheet>
  );
}
