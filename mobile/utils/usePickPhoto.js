import { useTranslation } from 'react-i18next';

import { useAdapters } from '../context/AdaptersContext';
import { useToast } from '../context/OverlayContext';

/**
 * Returns a function that opens the photo picker. An unreadable photo shows a toast.
 *
 * @param {(file: import('../adapters').PickedFile) => void} onPicked Not called when the user cancels.
 * @param {{isSquare?: boolean}} [options]
 */
export function usePickPhoto(onPicked, options = {}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { photoPicker } = useAdapters();
  return () =>
    photoPicker.pickPhoto(options).then(
      (file) => file && onPicked(file),
      () => showToast(t('errors.unsupported_photo'), { tone: 'error' }),
    );
}
