import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';

/**
 * Returns an `ActionSheet` entry that asks before it calls `onConfirm`.
 *
 * @param {'post' | 'comment'} targetType
 * @param {() => void} onConfirm
 */
export function useDeleteAction(targetType, onConfirm) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t(`feed.delete.${targetType}.title`),
      message: t(`feed.delete.${targetType}.message`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return {
    label: t(`feed.delete.${targetType}.label`),
    icon: 'trash-outline',
    destructive: true,
    onPress: handlePress,
  };
}
