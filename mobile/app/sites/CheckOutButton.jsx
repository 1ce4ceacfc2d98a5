import { useTranslation } from 'react-i18next';

import OnlineButton from '../../components/OnlineButton';
import { useCheckOut } from './mutations';

/** @param {{siteId: string, checkIn: import('../../services/api/schema').CheckInSummary}} props Other props go to `Button`. */
export default function CheckOutButton({ siteId, checkIn, ...buttonProps }) {
  const { t } = useTranslation();
  const checkOut = useCheckOut(siteId);
  return (
    <OnlineButton
      size="small"
      variant="outline"
      icon="log-out-outline"
      label={t('sites.checkIn.checkOut')}
      aria-label={t('sites.checkIn.checkOutWithName', { name: checkIn.visitorName })}
      loading={checkOut.isPending}
      onPress={() => checkOut.mutate(checkIn.id)}
      {...buttonProps}
    />
  );
}
