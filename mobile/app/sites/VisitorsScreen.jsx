import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import OnSiteSummary from './OnSiteSummary';
import { useVisitors } from './queries';
import SiteMenu from './SiteMenu';
import VisitorCard from './VisitorCard';
import VisitorCardSkeleton from './VisitorCardSkeleton';
import VisitorFilterChips from './VisitorFilterChips';
import VisitorFormSheet from './VisitorFormSheet';

/** @param {{site: import('../../services/api/schema').SiteDetail}} props */
export default function VisitorsScreen({ site }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState({});
  const [formSheetProps, setFormSheetProps] = useState(null);
  const query = useDebouncedValue(searchText.trim());
  const visitorsQuery = useVisitors(site.id, { ...filters, query });
  const addAction = {
    label: t('sites.visitors.add'),
    icon: 'person-add-outline',
    onPress: () => setFormSheetProps({ initialName: query }),
  };

  // The operator returns from a check-in to serve the next visitor, so the search starts empty.
  useFocusEffect(useCallback(() => () => setSearchText(''), []));

  function clearFilters() {
    setSearchText('');
    setFilters({});
  }

  function getEmptyState() {
    const noMatches = { icon: 'search-outline', title: t('sites.visitors.noMatchTitle') };
    const clearAction = { label: t('sites.visitors.showAll'), onPress: clearFilters };
    if (query) {
      const message = t('sites.visitors.noMatchMessage');
      return { ...noMatches, message, action: addAction, secondaryAction: clearAction };
    }
    if (Object.values(filters).some(Boolean)) {
      return { ...noMatches, message: t('sites.visitors.noFilterMatchMessage'), action: clearAction };
    }
    return {
      title: t('sites.visitors.emptyTitle'),
      message: t('sites.visitors.emptyMessage'),
      action: addAction,
    };
  }

  const header = (
    <Header
      leading="menu"
      title={t('sites.visitors.title')}
      actions={
        <>
          <SiteMenu site={site} />
          <IconButton {...addAction} />
        </>
      }
    >
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('sites.visitors.search')} />
    </Header>
  );
  const listHeader = (
    <>
      {query ? null : <OnSiteSummary site={site} />}
      <VisitorFilterChips site={site} filters={filters} onChange={setFilters} />
    </>
  );

  return (
    <Screen header={header} offlineDetail={t('sites.offlineDetail')}>
      <QueryList
        query={visitorsQuery}
        skeleton={<VisitorCardSkeleton />}
        header={listHeader}
        empty={getEmptyState()}
        renderItem={({ item: visitor }) => (
          <VisitorCard visitor={visitor} onEdit={() => setFormSheetProps({ visitor })} />
        )}
      />
      {formSheetProps ? (
        <VisitorFormSheet siteId={site.id} onClose={() => setFormSheetProps(null)} {...formSheetProps} />
      ) : null}
    </Screen>
  );
}
