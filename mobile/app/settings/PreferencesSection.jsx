import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import {
  APPEARANCES,
  DISTANCE_UNITS,
  setAppearance,
  setDistanceUnit,
  usePreferencesStore,
} from '../../stores/preferences';
import NoticesRow from './NoticesRow';

/** @param {{name: 'appearance' | 'distanceUnit', values: string[], onChange: (value: string) => void}} props */
function PreferenceRow({ name, values, onChange }) {
  const { t } = useTranslation();
  const selectedValue = usePreferencesStore((state) => state[name]);
  const label = t(`settings.preferences.${name}.label`);
  const options = values.map((value) => ({ value, label: t(`settings.preferences.${name}.${value}`) }));
  return (
    <View style={styles.row}>
      <Text variant="label">{label}</Text>
      <SegmentedControl label={label} options={options} value={selectedValue} onChange={onChange} />
    </View>
  );
}

export default function PreferencesSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.preferences.title')} />
      <Card divided>
        <PreferenceRow name="appearance" values={APPEARANCES} onChange={setAppearance} />
        <PreferenceRow name="distanceUnit" values={DISTANCE_UNITS} onChange={setDistanceUnit} />
        <NoticesRow />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 12 },
});
