import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../context/OverlayContext';
import { useUserId } from '../../stores/session';
import { useBlockUser } from './queries';

/**
 * Returns the Report and Block entries of an `ActionSheet`; there are none for the viewer's own content.
 *
 * @param {object} target
 * @param {'profile'|'organization'|'community'|'job'|'post'|'comment'|'review'|'message'} target.targetType
 * @param {string} target.targetId For a profile, the user id.
 * @param {{id: string, name: string}} [target.author] Without it there is no Block entry.
 * @param {() => void} [target.onBlocked] Leaves a screen that shows only the blocked user's content.
 */
export function useModerationActions({ targetType, targetId, author, onBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const viewerId = useUserId();
  const blockMutation = useBlockUser();

  async function blockAuthor() {
    const isConfirmed = await confirm({
      title: t('moderation.block.title', { name: author.name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;

    blockMutation.mutate(author.id, {
      onSuccess: () => {
        showToast(t('moderation.block.done', { name: author.name }), { tone: 'success' });
        onBlocked?.();
      },
    });
  }

  if (author?.id === viewerId) return [];

  const reportAction = {
    label: t(`moderation.report.title.${targetType}`),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType, targetId }),
  };
  if (!author) return [reportAction];

  const blockLabel = t('moderation.block.action', { name: author.name });
  return [reportAction, { label: blockLabel, icon: 'ban-outline', destructive: true, onPress: blockAuthor }];
}
