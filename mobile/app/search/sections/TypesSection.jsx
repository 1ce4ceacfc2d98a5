import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { Field, toggleValue } from '../../../components/form';
import { JOB_TYPES } from '../../jobs/jobRules';

/** @param {import('.').SectionProps} props */
export default function TypesSection({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('search.jobType')}>
      <ChipRow scroll>
        {JOB_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`jobs.types.${type}`)}
            selected={filters.types.includes(type)}
            onPress={() => onChange({ types: toggleValue(filters.types, type) })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
