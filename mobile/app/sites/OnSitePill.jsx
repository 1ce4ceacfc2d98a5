import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import { getSiteTime } from './formatting';

/** @param {{checkIn: import('../../services/api/schema').CheckInSummary}} props */
export default function OnSitePill({ checkIn }) {
  const { t } = useTranslation();
  if (checkIn.overnight) return <Pill tone="warning" icon="moon" label={t('sites.onSite.overnight')} />;
  return <Pill tone="success" label={t('sites.onSite.inAt', { time: getSiteTime(checkIn.inAt) })} />;
}
