import { useTranslation } from 'react-i18next';

import FloatingButton from '../../components/FloatingButton';
import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import TabStrip from '../../components/TabStrip';
import { useLocalJobDrafts } from '../../stores/localJobDrafts';
import LocalDraftsCard from './LocalDraftsCard';
import OwnJobCard from './OwnJobCard';
import { useMyJobs } from './queries';

const STATES = ['open', 'draft', 'past'];

/** Route params: `{state?: 'open' | 'draft' | 'past'}`. */
export default function MyJobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const state = STATES.includes(route.params?.state) ? route.params.state : 'open';
  const query = useMyJobs({ state });
  const localDrafts = useLocalJobDrafts();
  const hasLocalDrafts = state === 'draft' && localDrafts.length > 0;
  const postAction = { label: t('jobs.post'), icon: 'add', onPress: () => navigation.navigate('PostJob') };
  const empty = {
    title: t(`jobs.mine.${state}.emptyTitle`),
    message: t(`jobs.mine.${state}.emptyMessage`),
    action: postAction,
  };

  const tabs = (
    <TabStrip
      options={STATES.map((value) => ({ value, label: t(`jobs.mine.${value}.tab`) }))}
      value={state}
      onChange={(value) => navigation.setParams({ state: value })}
    />
  );

  return (
    <Screen
      header={<Header title={t('jobs.mine.title')} tabs={tabs} />}
      floatingButtons={hasLocalDrafts || query.items.length > 0 ? <FloatingButton {...postAction} /> : null}
    >
      <QueryList
        key={state}
        query={query}
        skeleton={<SkeletonCard footerHeight={32} />}
        header={hasLocalDrafts ? <LocalDraftsCard drafts={localDrafts} /> : null}
        empty={hasLocalDrafts ? null : empty}
        renderItem={({ item }) => <OwnJobCard job={item} />}
      />
    </Screen>
  );
}
