import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useChangeConnection, useRelationship } from './queries';
import { useRemoveConnection } from './useRemoveConnection';

const STATUS_ICONS = {
  none: 'person-add-outline',
  sent: 'time-outline',
  received: 'person-add-outline',
  connected: 'checkmark',
};

/** @param {{user: import('../../services/api/schema').UserSummary}} props */
export default function ConnectButton({ user }) {
  const { t } = useTranslation();
  const status = useRelationship(user.id).data?.status;
  const changeConnection = useChangeConnection(user.id);
  const removeConnection = useRemoveConnection(user);
  if (!status) return null;

  function handlePress() {
    if (status === 'none') changeConnection.mutate('request');
    else if (status === 'received') changeConnection.mutate('accept');
    else removeConnection(status);
  }

  return (
    <Button
      round
      size="small"
      variant={status === 'received' ? 'primary' : 'secondary'}
      icon={STATUS_ICONS[status]}
      label={t(`network.statuses.${status}`)}
      loading={changeConnection.isPending}
      onPress={handlePress}
    />
  );
}
