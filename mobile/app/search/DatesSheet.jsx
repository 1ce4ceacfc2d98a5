import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../components/form';
import { getToday } from '../../utils/dates';

/**
 * @param {object} props
 * @param {'jobs' | 'crew'} props.kind
 * @param {import('../../stores/filters').Filters['dates']} props.dates
 * @param {import('./sections').SectionProps['onChange']} props.onChange
 * @param {() => void} props.onClose
 */
export default function DatesSheet({ kind, dates, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <DateRangeSheet
      visible
      clearable
      onClose={onClose}
      title={t(`search.${kind}.dates`)}
      minDate={getToday()}
      value={dates}
      onChange={(range) => onChange({ dates: range })}
    />
  );
}
