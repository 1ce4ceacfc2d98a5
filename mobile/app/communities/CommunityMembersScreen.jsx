import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import ProfileRow from '../profiles/ProfileRow';
import { useMembers } from './queries';

/** Route params: `{communityId}`. */
export default function CommunityMembersScreen({ route }) {
  const { t } = useTranslation();
  const query = useMembers(route.params.communityId);
  return (
    <Screen background="surface" header={<Header title={t('communities.members')} />}>
      <QueryList
        variant="rows"
        query={query}
        empty={{ icon: 'people-outline', title: t('communities.memberCount', { count: 0 }) }}
        renderItem={({ item }) => <ProfileRow chevron user={item} />}
      />
    </Screen>
  );
}
