import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Header from '../../components/Header';
import Note from '../../components/Note';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonRow from '../../components/SkeletonRow';
import DeviceRow from './DeviceRow';
import { useDevices } from './queries';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  return (
    <Screen header={<Header title={t('settings.devices.title')} />}>
      <QueryList
        query={devicesQuery}
        renderItem={({ item }) => (
          <Card divided>
            <DeviceRow device={item} />
          </Card>
        )}
        footer={<Note icon="shield-checkmark-outline">{t('settings.devices.note')}</Note>}
        skeleton={
          <Card divided>
            <SkeletonRow tile />
          </Card>
        }
        empty={{ icon: 'phone-portrait-outline', title: t('settings.devices.empty') }}
      />
    </Screen>
  );
}
