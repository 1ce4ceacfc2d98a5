import { useTranslation } from 'react-i18next';

import { useUserId } from '../../stores/session';
import ModerationMenu from '../moderation/ModerationMenu';
import { useSetMembership } from './queries';

/** @param {{community: import('../../services/api/schema').CommunityDetail}} props */
export default function CommunityMenu({ community }) {
  const { t } = useTranslation();
  const viewerId = useUserId();
  const setMembership = useSetMembership(community.id);
  const leaveAction = {
    label: t('communities.leave'),
    description: t('communities.leaveDescription'),
    icon: 'exit-outline',
    onPress: () => setMembership.mutate(false),
  };

  return (
    <ModerationMenu
      targetType="community"
      targetId={community.id}
      author={community.createdByViewer ? { id: viewerId } : undefined}
      actions={community.joined ? [leaveAction] : []}
    />
  );
}
