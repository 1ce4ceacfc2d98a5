import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import SearchField from '../../components/SearchField';
import SectionHeader from '../../components/SectionHeader';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import ConnectionRow from './ConnectionRow';
import { useConnections, useNetworkCounts } from './queries';
import Suggestions from './Suggestions';

export default function ConnectionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const connectionsQuery = useConnections(query);
  const count = useNetworkCounts().data?.connectionCount;
  const emptyKey = query ? 'noMatches' : 'empty';

  const header = (
    <>
      {count !== 0 ? (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('network.connections.search')}
        />
      ) : null}
      {query ? null : <Suggestions />}
      {count && !query ? <SectionHeader title={t('network.connections.count', { count })} /> : null}
    </>
  );

  return (
    <QueryList
      variant="rows"
      query={connectionsQuery}
      header={header}
      empty={{
        icon: query ? 'search-outline' : 'people-outline',
        title: t(`network.connections.${emptyKey}.title`),
        message: t(`network.connections.${emptyKey}.message`),
        action: { label: t('network.findCrew'), onPress: () => navigation.popTo('Tabs', { screen: 'Crew' }) },
      }}
      renderItem={({ item }) => <ConnectionRow user={item} />}
    />
  );
}
