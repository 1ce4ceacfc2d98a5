import { useTranslation } from 'react-i18next';

import { toggleValue } from '../../../components/form';
import JobTypeChips from '../../jobs/JobTypeChips';

/** @param {import('.').SectionProps} props */
export default function TypesSection({ filters: { types }, onChange }) {
  const { t } = useTranslation();
  return (
    <JobTypeChips
      multiple
      label={t('search.jobType')}
      selectedTypes={types}
      onSelect={(type) => onChange({ types: toggleValue(types, type) })}
    />
  );
}
