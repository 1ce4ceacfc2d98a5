import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import MetaItem from '../../components/MetaItem';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import { useShortlist } from './queries';
import ShortlistCard from './ShortlistCard';

export default function ShortlistScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useShortlist();
  const privacyHint = <MetaItem icon="lock-closed-outline" label={t('saved.shortlist.privacy')} />;

  return (
    <Screen header={<Header title={t('saved.shortlist.title')} />}>
      <QueryList
        query={query}
        skeleton={<SkeletonUserCard hasButton />}
        header={query.items.length > 0 ? privacyHint : null}
        empty={{
          art: 'empty-lifebuoy',
          title: t('saved.shortlist.emptyTitle'),
          message: t('saved.shortlist.emptyMessage'),
          action: {
            icon: 'people-outline',
            label: t('applications.applicants.findCrew'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Crew' }),
          },
        }}
        renderItem={({ item }) => <ShortlistCard crew={item} />}
      />
    </Screen>
  );
}
