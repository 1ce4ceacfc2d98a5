import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  applyServerErrors,
  FormError,
  getAmountMinor,
  LocationField,
  TagsField,
  TextField,
  useDiscardGuard,
  useValidatedForm,
} from '../../components/form';
import OnlineButton from '../../components/OnlineButton';
import Screen from '../../components/Screen';
import { MAX_LONG_TEXT_LENGTH, MAX_SEARCH_TAG_COUNT } from '../../config/limits';
import PayFields from '../jobs/form/PayFields';
import PrimaryRoleField from '../onboarding/PrimaryRoleField';
import OrganizationField from '../organizations/OrganizationField';
import { useViewerPort } from '../search/useSearch';
import AudienceCard from './AudienceCard';
import { usePublishUrgentJob } from './queries';
import StartFields from './StartFields';
import { createUrgentJobValues, urgentJobSchema } from './urgentJobForm';

/** @param {{header: React.ReactElement, defaults: import('../../services/api/schema').UrgentJobDefaults}} props */
export default function UrgentJobEditor({ header, defaults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishJob = usePublishUrgentJob();
  const form = useValidatedForm(urgentJobSchema, createUrgentJobValues(defaults, useViewerPort()));
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  const handleSend = form.handleSubmit(async ({ rate, ...values }) => {
    try {
      const rateMinor = getAmountMinor(rate, values.currency);
      const { jobId } = await publishJob.mutateAsync({ ...values, rateMinor });
      disableGuard();
      navigation.replace('UrgentResponses', { jobId });
    } catch (error) {
      applyServerErrors(form, error, { rateMinor: 'rate' });
    }
  });

  const footer = (
    <>
      <FormError summary control={control} />
      <OnlineButton
        icon="flash"
        label={t('daywork.form.send')}
        offlineMessage={t('jobs.form.offline')}
        loading={formState.isSubmitting}
        onPress={handleSend}
      />
    </>
  );

  return (
    <Screen scroll background="surface" header={header} footer={footer}>
      <AudienceCard control={control} />
      <PrimaryRoleField control={control} name="role" label={t('daywork.form.role')} />
      <StartFields form={form} startTimes={defaults.startTimes} />
      <LocationField control={control} name="location" label={t('daywork.form.port')} allowFreeText={false} />
      <PayFields hasFixedUnit form={form} />
      <OrganizationField optional control={control} name="organizationId" />
      <TagsField
        optional
        control={control}
        name="licenseTags"
        kind="certificates"
        label={t('jobs.form.licenses')}
        max={MAX_SEARCH_TAG_COUNT}
      />
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('daywork.form.description')}
        placeholder={t('daywork.form.descriptionPlaceholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
    </Screen>
  );
}
