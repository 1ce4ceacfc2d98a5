import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateRangeField,
  FieldRow,
  LocationField,
  StepperField,
  TagsField,
  TextField,
  TimeField,
} from '../../../components/form';
import { MAX_LONG_TEXT_LENGTH } from '../../../config/limits';
import { getToday } from '../../../utils/dates';
import OrganizationField from '../../organizations/OrganizationField';
import JobTypeChips from '../JobTypeChips';
import { MAX_MIN_EXPERIENCE } from './jobForm';
import PayFields from './PayFields';

/** @param {{form: import('react-hook-form').UseFormReturn}} props */
export default function JobFields({ form }) {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('jobs.form.title')}
        placeholder={t('jobs.form.titlePlaceholder')}
      />
      <JobTypeChips
        label={t('jobs.form.type')}
        selectedTypes={[typeField.value]}
        onSelect={typeField.onChange}
      />
      <TagsField control={control} name="roleTags" kind="roles" label={t('jobs.form.roles')} />
      <TagsField control={control} name="licenseTags" kind="licenses" label={t('jobs.form.licenses')} />
      <LocationField control={control} name="location" label={t('jobs.form.location')} />
      <DateRangeField
        optionalEnd
        control={control}
        startName="startDate"
        endName="endDate"
        minDate={getToday()}
        onChange={() => trigger('endDate')}
      />
      <PayFields form={form} />
      <OrganizationField optional control={control} name="organizationId" />
      <FieldRow>
        <StepperField
          control={control}
          name="minExperience"
          label={t('jobs.form.minExperience')}
          hint={t('jobs.form.minExperienceHint')}
          min={0}
          max={MAX_MIN_EXPERIENCE}
        />
        <TimeField optional control={control} name="startTime" label={t('jobs.form.startTime')} />
      </FieldRow>
      <TextField
        optional
        multiline
        control={control}
        name="description"
        label={t('jobs.form.description')}
        placeholder={t('jobs.form.descriptionPlaceholder')}
        limit={MAX_LONG_TEXT_LENGTH}
      />
    </>
  );
}
