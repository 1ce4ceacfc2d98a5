import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import PostCard from '../feed/PostCard';
import { useCommunityPosts } from '../feed/queries';
import CommunityHero from './CommunityHero';

/** @param {{community: import('../../services/api/schema').CommunityDetail}} props */
export default function CommunityPosts({ community }) {
  const { t } = useTranslation();
  const query = useCommunityPosts(community.id);
  return (
    <QueryList
      query={query}
      skeleton={<SkeletonUserCard />}
      header={<CommunityHero community={community} />}
      empty={{
        icon: 'chatbox-ellipses-outline',
        title: t('communities.noPosts.title'),
        message: t('communities.noPosts.message'),
      }}
      renderItem={({ item }) => <PostCard post={item} />}
    />
  );
}
