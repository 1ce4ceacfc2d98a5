import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { useConfirm } from '../../context/OverlayContext';
import { formatDate } from '../../utils/dates';
import { useSignOutDevice } from './queries';

/** @param {{device: import('../../services/api/schema').SignedInDevice}} props */
export default function DeviceRow({ device }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOutDevice = useSignOutDevice();
  const name = device.deviceName || t('settings.devices.unnamed');

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: t('settings.devices.confirmTitle', { name }),
      message: t('settings.devices.confirmMessage'),
      confirmLabel: t('app.signOut'),
      destructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(device.id);
  }

  const signOutButton = (
    <Button
      size="small"
      variant="secondary"
      label={t('app.signOut')}
      aria-label={t('settings.devices.signOutLabel', { name })}
      loading={signOutDevice.isPending}
      onPress={handleSignOut}
    />
  );
  return (
    <ListRow
      leading={<IconTile icon="phone-portrait-outline" />}
      title={name}
      subtitle={t('settings.devices.lastUsed', { date: formatDate(device.lastUsedAt) })}
      trailing={device.isCurrent ? <Pill tone="success" label={t('settings.devices.current')} /> : null}
      action={device.isCurrent ? null : signOutButton}
    />
  );
}
