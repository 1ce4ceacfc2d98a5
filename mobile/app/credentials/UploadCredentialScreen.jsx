import { addMonths } from 'date-fns';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import {
  applyServerErrors,
  DateField,
  FormError,
  SelectField,
  useCatalogOptions,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../components/form';
import Header from '../../components/Header';
import MetaItem from '../../components/MetaItem';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { useToast } from '../../context/OverlayContext';
import { getServerNow } from '../../services/serverClock';
import { getToday, toCalendarDate } from '../../utils/dates';
import { useCatalog } from '../catalog/queries';
import DocumentCamera from './DocumentCamera';
import DocumentField from './DocumentField';
import { useUploadCredential } from './queries';
import { uploadSchema } from './uploadSchema';
import { useDocumentSources } from './useDocumentSources';

/** Route params: `replacesId` for a renewal or correction, and the initial `type` and `expiry`. */
export default function UploadCredentialScreen({ navigation, route }) {
  const { replacesId, type = '', expiry = null } = route.params ?? {};
  const { t } = useTranslation();
  const showToast = useToast();
  const { getFullLicenseLabel, getLicense } = useCatalog();
  const typeOptions = useCatalogOptions('documents').map((option) => ({
    ...option,
    label: getFullLicenseLabel(option.value),
  }));
  const upload = useUploadCredential();
  const [progress, setProgress] = useState(0);
  const form = useValidatedForm(uploadSchema, { type, expiry, file: null });
  const { control } = form;
  const clearDraft = useFormDraft(`credential.${replacesId ?? type}`, form, { omittedName: 'file' });
  const disableGuard = useDiscardGuard(form.formState.isDirty, clearDraft);
  const sources = useDocumentSources((file) =>
    form.setValue('file', file, { shouldDirty: true, shouldValidate: true }),
  );
  const validityMonths = getLicense(useWatch({ control, name: 'type' }))?.validityMonths;

  const handleSubmit = form.handleSubmit(async (values) => {
    setProgress(0);
    try {
      await upload.mutateAsync({ ...values, replacesId, onProgress: setProgress });
    } catch (error) {
      applyServerErrors(form, error, { payload_too_large: 'file' });
      return;
    }
    clearDraft();
    disableGuard();
    showToast(t('credentials.upload.sent'), { tone: 'success' });
    navigation.goBack();
  });

  if (sources.isCameraOpen) return <DocumentCamera {...sources.cameraProps} />;

  const progressLabel = t('credentials.upload.progress', { percent: Math.round(progress * 100) });
  const footer = (
    <>
      <FormError summary control={control} />
      {upload.isPending ? (
        <>
          <MetaItem icon="cloud-upload-outline" label={progressLabel} />
          <ProgressBar progress={progress} label={progressLabel} />
        </>
      ) : null}
      <Button label={t('credentials.upload.submit')} loading={upload.isPending} onPress={handleSubmit} />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={
        <Header
          leading="close"
          title={t(replacesId ? 'credentials.upload.replaceTitle' : 'credentials.add')}
        />
      }
      footer={footer}
    >
      <SelectField
        control={control}
        name="type"
        label={t('credentials.upload.type')}
        placeholder={t('credentials.upload.typePlaceholder')}
        searchPlaceholder={t('form.catalog.search.documents')}
        options={typeOptions}
      />
      <DateField
        optional
        control={control}
        name="expiry"
        label={t('credentials.upload.expiry')}
        hint={
          validityMonths
            ? t('credentials.upload.expiryTypical', { count: validityMonths / 12 })
            : t('credentials.upload.expiryHint')
        }
        initialDate={toCalendarDate(addMonths(getServerNow(), validityMonths ?? 0))}
        minDate={getToday()}
      />
      <DocumentField control={control} name="file" label={t('credentials.upload.file')} sources={sources} />
      <MetaItem icon="lock-closed-outline" label={t('credentials.privacy')} />
    </Screen>
  );
}
