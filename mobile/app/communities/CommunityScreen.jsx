import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import CommunityHero from './CommunityHero';
import CommunityMenu from './CommunityMenu';
import CommunityPosts from './CommunityPosts';
import { useCommunity, useSetMembership } from './queries';

function CommunitySkeleton() {
  return (
    <>
      <Skeleton height={196} />
      <SkeletonUserCard />
      <SkeletonUserCard />
    </>
  );
}

/** Route params: `{communityId}`. */
export default function CommunityScreen({ route }) {
  const { communityId } = route.params;
  const { t } = useTranslation();
  const query = useCommunity(communityId);
  const setMembership = useSetMembership(communityId);
  const community = query.data;
  const header = (
    <Header
      title={t('communities.community')}
      actions={community ? <CommunityMenu community={community} /> : null}
    />
  );

  if (community?.joined) {
    return (
      <Screen header={header}>
        <CommunityPosts community={community} />
      </Screen>
    );
  }

  return (
    <Screen scroll header={header} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CommunitySkeleton />}>
        {() => (
          <>
            <CommunityHero community={community} />
            <EmptyState
              icon="lock-closed-outline"
              title={t('communities.locked.title')}
              message={t('communities.locked.message')}
              action={{
                label: t('communities.locked.join'),
                loading: setMembership.isPending,
                onPress: () => setMembership.mutate(true),
              }}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
