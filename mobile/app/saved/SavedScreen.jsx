import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import SkeletonRowCard from '../../components/SkeletonRowCard';
import TabStrip from '../../components/TabStrip';
import JobAlertCard from './JobAlertCard';
import { useJobAlerts, useSavedJobs } from './queries';
import SavedJobCard from './SavedJobCard';

const TABS = ['jobs', 'alerts'];
const SKELETONS = {
  jobs: <SkeletonCard footerHeight={16} />,
  alerts: <SkeletonRowCard tile />,
};

/** Route params: `{tab?: 'jobs' | 'alerts'}`. */
export default function SavedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queries = { jobs: useSavedJobs(), alerts: useJobAlerts() };
  const tab = route.params?.tab === 'alerts' ? 'alerts' : 'jobs';

  const tabs = (
    <TabStrip
      options={TABS.map((value) => ({ value, label: t(`saved.${value}.tab`) }))}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );

  return (
    <Screen header={<Header title={t('saved.title')} tabs={tabs} />}>
      <QueryList
        key={tab}
        query={queries[tab]}
        skeleton={SKELETONS[tab]}
        empty={{
          art: tab === 'jobs' ? 'empty-chest' : 'empty-lighthouse',
          title: t(`saved.${tab}.emptyTitle`),
          message: t(`saved.${tab}.emptyMessage`),
          action: {
            icon: 'briefcase-outline',
            label: t('applications.mine.findJobs'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
          },
        }}
        renderItem={({ item }) =>
          tab === 'jobs' ? <SavedJobCard job={item} /> : <JobAlertCard alert={item} />
        }
      />
    </Screen>
  );
}
