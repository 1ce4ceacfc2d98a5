import { useTranslation } from 'react-i18next';

import Button from '../Button';
import Sheet from '../Sheet';
import MonthCalendar from './MonthCalendar';

/**
 * A calendar for one `YYYY-MM-DD` date. Choosing a day closes the sheet.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {string | null} props.value
 * @param {(date: string | null) => void} props.onChange
 * @param {string} [props.initialDate] The month to open at when there is no `value`.
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {boolean} [props.clearable]
 */
export default function DateSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  initialDate,
  minDate,
  maxDate,
  clearable,
}) {
  const { t } = useTranslation();

  function handleChange(date) {
    onChange(date);
    onClose();
  }

  const clearButton = (
    <Button variant="secondary" label={t('common.clear')} onPress={() => handleChange(null)} />
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={title} footer={clearable && value ? clearButton : null}>
      <MonthCalendar
        fixedHeight
        initialDate={value || initialDate}
        minDate={minDate}
        maxDate={maxDate}
        periods={value ? [{ start: value, end: value, label: t('form.date.selected') }] : []}
        onDayPress={handleChange}
      />
    </Sheet>
  );
}
