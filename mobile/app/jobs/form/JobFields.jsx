import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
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

/** @param {{control: import('react-hook-form').Control}} props */
export default function JobFields({ control }) {
  const { t } = useTranslation();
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
    </>
  );
}
