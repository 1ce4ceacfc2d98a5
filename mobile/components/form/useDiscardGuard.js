import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';

function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      destructive: true,
    });
}

/**
 * Asks before the screen is left while `isDirty`.
 *
 * @param {boolean} isDirty
 * @param {() => void} [onDiscard] Called when the user discards, such as to delete a draft.
 * @returns {() => void} Disables the guard. Call it after a save, before navigating.
 */
export function useDiscardGuard(isDirty, onDiscard) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isDisabledRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}

/** Returns the close handler of a sheet with a form. While `isDirty`, it asks before it calls `onClose`. */
export function useGuardedClose(isDirty, onClose) {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}
