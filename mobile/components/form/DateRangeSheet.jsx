import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countDays, formatDateRange } from '../../utils/dates';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';
import Text from '../Text';
import MonthCalendar from './MonthCalendar';

function describeSelection(selection, t) {
  if (!selection) return t('form.date.chooseFirstDay');
  const { start, end } = selection;
  if (!end) return t('form.date.chooseLastDay');
  const count = countDays(start, end);
  return t('form.date.dayCount', { range: formatDateRange(start, end), count });
}

/**
 * A calendar for an inclusive range: one tap for the first day, another for the last.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {{start: string, end: string} | null} props.value
 * @param {(range: {start: string, end: string} | null) => void} props.onChange Called on Done or Clear.
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {boolean} [props.clearable]
 */
export default function DateRangeSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  minDate,
  maxDate,
  clearable,
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(null);
  const selection = draft ?? value;
  const range = selection ? { start: selection.start, end: selection.end ?? selection.start } : null;

  function handleDayPress(date) {
    const isLastDay = draft && !draft.end && date >= draft.start;
    setDraft(isLastDay ? { start: draft.start, end: date } : { start: date, end: null });
  }

  function handleClose() {
    setDraft(null);
    onClose();
  }

  function handleChange(newRange) {
    onChange(newRange);
    handleClose();
  }

  const footer = (
    <>
      <Text variant="bodySmall" color="textSecondary" align="center" aria-live="polite">
        {describeSelection(selection, t)}
      </Text>
      <ButtonRow>
        {clearable ? (
          <Button variant="secondary" label={t('common.clear')} onPress={() => handleChange(null)} />
        ) : null}
        <Button label={t('common.done')} disabled={!range} onPress={() => handleChange(range)} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible={visible} onClose={handleClose} title={title} footer={footer}>
      <MonthCalendar
        fixedHeight
        initialDate={value?.start}
        minDate={minDate}
        maxDate={maxDate}
        periods={range ? [{ ...range, label: t('form.date.selected') }] : []}
        onDayPress={handleDayPress}
      />
    </Sheet>
  );
}
