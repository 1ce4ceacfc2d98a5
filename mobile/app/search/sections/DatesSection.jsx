import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, PickerButton } from '../../../components/form';
import { formatDateRange } from '../../../utils/dates';
import DatesSheet from '../DatesSheet';

/** @param {import('.').SectionProps} props */
export default function DatesSection({ kind, filters: { dates }, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`search.${kind}.dates`);

  return (
    <Field label={label}>
      <PickerButton
        icon="calendar-clear-outline"
        label={label}
        value={dates ? formatDateRange(dates.start, dates.end) : null}
        placeholder={t(`search.${kind}.anyDate`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <DatesSheet kind={kind} dates={dates} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Field>
  );
}
