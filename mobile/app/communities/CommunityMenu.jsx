import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUserId } from '../../stores/session';
import ModerationMenu from '../moderation/ModerationMenu';
import { useSetMembership } from './queries';

/** @param {{community: import('../../services/api/schema').CommunityDetail}} props */
export default function CommunityMenu({ community }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewerId = useUserId();
  const setMembership = useSetMembership(community.id);
  const editAction = {
    label: t('communities.editor.editTitle'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditCommunity', { communityId: community.id }),
  };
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
      actions={[community.editable && editAction, community.joined && leaveAction]}
    />
  );
}
