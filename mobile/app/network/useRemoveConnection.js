import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';
import { useChangeConnection } from './queries';

/** Returns a function that takes the status, `sent` or `connected`, asks, and deletes the connection. */
export function useRemoveConnection(user) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changeConnection = useChangeConnection(user.id);

  return async (status) => {
    const isConfirmed = await confirm({
      title: t(`network.remove.${status}.title`, { name: user.name }),
      message: t(`network.remove.${status}.message`),
      confirmLabel: t(`network.remove.${status}.label`),
      cancelLabel: t('network.remove.keep'),
      destructive: true,
    });
    if (isConfirmed) changeConnection.mutate('delete');
  };
}
