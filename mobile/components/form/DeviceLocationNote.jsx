import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import Note from '../Note';

/**
 * Explains why "Use my location" gave no result.
 *
 * @param {{status: ReturnType<import('./useDeviceLocation').useDeviceLocation>['status']}} props
 */
export default function DeviceLocationNote({ status }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  if (status !== 'denied' && status !== 'failed') return null;

  const settingsAction = { label: t('common.openSettings'), onPress: () => links.openSettings() };
  return (
    <Note tone="warning" icon="navigate-outline" action={status === 'denied' ? settingsAction : undefined}>
      {t(`form.location.${status}`)}
    </Note>
  );
}
