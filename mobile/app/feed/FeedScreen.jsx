import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import FeedPager from './pager/FeedPager';
import FeedSkeleton from './pager/FeedSkeleton';
import { useFeed } from './queries';

export default function FeedScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFeed();
  const isNavy = query.items.length > 0 || query.isLoading;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarTone: isNavy ? 'navy' : 'surface' });
  }, [navigation, isNavy]);

  const header = (
    <Header
      leading="menu"
      tone={isNavy ? 'overlay' : 'surface'}
      title={t('feed.title')}
      actions={
        <IconButton
          icon="add-circle-outline"
          label={t('feed.composer.title')}
          onPress={() => navigation.navigate('NewPost')}
        />
      }
    />
  );

  if (isNavy) {
    return (
      <Screen background="navy" header={header}>
        {query.isLoading ? <FeedSkeleton /> : <FeedPager query={query} />}
      </Screen>
    );
  }

  return (
    <Screen scroll header={header} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ pages: [{ hasSources }] }) => (
          <EmptyState
            title={t(hasSources ? 'feed.noItems.title' : 'feed.noSources.title')}
            message={t(hasSources ? 'feed.noItems.message' : 'feed.noSources.message')}
            action={{
              label: t('network.findCrew'),
              icon: 'people-outline',
              onPress: () => navigation.navigate('Crew'),
            }}
            secondaryAction={{
              label: t('communities.browse'),
              icon: 'earth-outline',
              onPress: () => navigation.navigate('Communities'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
