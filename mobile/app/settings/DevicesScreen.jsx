import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Note from '../../components/Note';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import DeviceRow from './DeviceRow';
import { useDevices } from './queries';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  return (
    <Screen background="surface" header={<Header title={t('settings.devices.title')} />}>
      <QueryList
        query={devicesQuery}
        variant="rows"
        renderItem={({ item }) => <DeviceRow device={item} />}
        footer={<Note icon="shield-checkmark-outline">{t('settings.devices.note')}</Note>}
        empty={{ icon: 'phone-portrait-outline', title: t('settings.devices.empty') }}
      />
    </Screen>
  );
}
