import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import TabStrip from '../../components/TabStrip';
import ConnectionList from './ConnectionList';
import FollowingList from './FollowingList';
import { useNetworkCounts } from './queries';
import RequestList from './RequestList';

const LISTS_BY_TAB = { connections: ConnectionList, requests: RequestList, following: FollowingList };

/** Route params: `{tab?}`. */
export default function NetworkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const receivedCount = useNetworkCounts().data?.receivedCount;
  const options = Object.keys(LISTS_BY_TAB).map((value) => ({
    value,
    label: t(`network.${value}.tab`),
    count: value === 'requests' ? receivedCount : 0,
  }));
  const { value: tab } = options.find(({ value }) => value === route.params?.tab) ?? options[0];
  const List = LISTS_BY_TAB[tab];
  const tabs = (
    <TabStrip options={options} value={tab} onChange={(value) => navigation.setParams({ tab: value })} />
  );

  return (
    <Screen background="surface" header={<Header leading="menu" title={t('network.title')} tabs={tabs} />}>
      <List />
    </Screen>
  );
}
