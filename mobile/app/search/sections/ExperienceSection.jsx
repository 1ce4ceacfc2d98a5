import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/form';
import SegmentedControl from '../../../components/SegmentedControl';

const YEAR_OPTIONS = [0, 1, 2, 5];

/** @param {import('.').SectionProps} props */
export default function ExperienceSection({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('search.minExperience')}>
      <SegmentedControl
        label={t('search.minExperience')}
        options={YEAR_OPTIONS.map((count) => ({ value: count, label: t('search.years', { count }) }))}
        value={filters.minExperience}
        onChange={(minExperience) => onChange({ minExperience })}
      />
    </Field>
  );
}
