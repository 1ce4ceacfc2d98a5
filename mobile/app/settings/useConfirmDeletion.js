import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';

/** Returns a function that resolves to whether the user confirms the deletion of their account. */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.irreversible'),
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('settings.deletion.keep'),
      destructive: true,
    });
}
