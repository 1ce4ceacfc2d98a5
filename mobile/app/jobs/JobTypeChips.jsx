import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { Field } from '../../components/form';

const JOB_TYPES = ['full_time', 'part_time', 'temp', 'freelance'];
const MIN_WIDTH_FOR_ONE_ROW = 375;

/** @param {{label: string, selectedTypes: string[], multiple?: boolean, onSelect: (type: string) => void}} props */
export default function JobTypeChips({ label, selectedTypes, multiple = false, onSelect }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width < MIN_WIDTH_FOR_ONE_ROW * fontScale;
  return (
    <Field label={label}>
      <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {JOB_TYPES.map((type) => (
          <Chip
            dense
            checkMark={false}
            key={type}
            role={multiple ? 'checkbox' : 'radio'}
            label={t(`jobs.types.${type}`)}
            selected={selectedTypes.includes(type)}
            onPress={() => onSelect(type)}
            style={[styles.chip, hasTwoRows && styles.halfRow]}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  halfRow: { minWidth: '40%' },
});
