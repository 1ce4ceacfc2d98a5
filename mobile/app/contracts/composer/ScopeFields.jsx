import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, SelectField, SwitchField, TextField } from '../../../components/form';
import IconTile from '../../../components/IconTile';
import OrganizationThumbnail from '../../../components/OrganizationThumbnail';
import { useUserId } from '../../../stores/session';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import OrganizationField from '../../organizations/OrganizationField';
import { getJobValues } from './offerForm';

const ROLES = ['employer', 'crew'];

/**
 * The job of a first offer or, without one, who is hiring and for what.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('../../../services/api/schema').OfferJob[]} props.jobs
 */
export default function ScopeFields({ form, jobs }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { control } = form;
  const [jobId, authorRole] = useWatch({ control, name: ['jobId', 'authorRole'] });

  const jobOptions = [
    ...jobs.map((job) => ({
      value: job.id,
      label: job.title,
      description: joinDetails(job.organization?.name, formatDateRange(job.startDate, job.endDate)),
      leading: <OrganizationThumbnail organization={job.organization} fallbackId={job.id} size={40} />,
    })),
    {
      value: null,
      label: t('contracts.composer.noJob'),
      description: t('contracts.composer.noJobHint'),
      leading: <IconTile icon="create-outline" tone="neutral" size={40} />,
    },
  ];

  function prefillFromJob(selectedJobId) {
    const job = jobs.find(({ id }) => id === selectedJobId);
    const values = job ? getJobValues(job, userId) : { title: '', partTime: false };
    form.reset({ ...form.getValues(), ...values, organizationId: null }, { keepDefaultValues: true });
  }

  return (
    <>
      {jobs.length > 0 ? (
        <SelectField
          control={control}
          name="jobId"
          label={t('contracts.composer.job')}
          options={jobOptions}
          onChange={prefillFromJob}
        />
      ) : null}
      {jobId ? null : (
        <>
          <ChoiceField
            control={control}
            name="authorRole"
            label={t('contracts.composer.authorRole')}
            options={ROLES.map((value) => ({ value, label: t(`contracts.composer.authorRoles.${value}`) }))}
            onChange={() => form.setValue('organizationId', null)}
          />
          <TextField
            control={control}
            name="title"
            label={t('contracts.composer.title')}
            placeholder={t('contracts.composer.titlePlaceholder')}
          />
          {authorRole === 'employer' ? (
            <OrganizationField optional control={control} name="organizationId" />
          ) : null}
          <SwitchField
            control={control}
            name="partTime"
            label={t('contracts.composer.partTime')}
            hint={t('contracts.composer.partTimeHint')}
          />
        </>
      )}
    </>
  );
}
