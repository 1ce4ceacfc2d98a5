import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import SegmentedControl from '../../components/SegmentedControl';
import Switch from '../../components/Switch';
import Text from '../../components/Text';
import {
  APPEARANCES,
  DISTANCE_UNITS,
  setAppearance,
  setDistanceUnit,
  usePreferencesStore,
} from '../../stores/preferences';
import { useCurrentUser } from '../auth/queries';
import { useAccountSettings, useUpdateAccountSettings } from './queries';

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

function NoticesRow() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const settingsQuery = useAccountSettings();
  const updateSettings = useUpdateAccountSettings();
  const settings = updateSettings.isPending ? updateSettings.variables : settingsQuery.data;
  const title = t(email ? 'settings.preferences.emailNotices' : 'settings.preferences.textNotices');
  return (
    <ListRow
      icon="notifications-outline"
      title={title}
      subtitle={t('settings.preferences.noticesHint')}
      action={
        <Switch
          label={title}
          value={settings?.emailNotices ?? false}
          disabled={!settings}
          onValueChange={(emailNotices) => updateSettings.mutate({ emailNotices })}
        />
      }
    />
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
