import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Note from '../../components/Note';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import BlockedUserRow from './BlockedUserRow';
import { useBlockedUsers } from './queries';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();

  return (
    <Screen background="surface" header={<Header title={t('moderation.blockedUsers.title')} />}>
      <QueryList
        query={query}
        variant="rows"
        keyExtractor={(block) => block.user.id}
        header={
          query.items.length > 0 ? (
            <Note icon="ban-outline">{t('moderation.blockedUsers.explanation')}</Note>
          ) : null
        }
        empty={{
          art: 'empty-lifebuoy',
          title: t('moderation.blockedUsers.emptyTitle'),
          message: t('moderation.blockedUsers.emptyMessage'),
        }}
        renderItem={({ item }) => <BlockedUserRow block={item} />}
      />
    </Screen>
  );
}
