import { useTranslation } from 'react-i18next';

import { useToast } from '../context/OverlayContext';
import { useIsOnline } from '../stores/connectivity';

/**
 * Returns `action` while online, and otherwise a function that only shows `offlineMessage` in a toast.
 *
 * @param {Function} action
 * @param {string} [offlineMessage]
 */
export function useOnlineAction(action, offlineMessage) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  return isOnline ? action : () => showToast(offlineMessage ?? t('common.offline.actionBlocked'));
}
