import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { joinDetails } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import OnSitePill from './OnSitePill';
import { useVisitors } from './queries';

/**
 * @param {object} props
 * @param {string} props.siteId
 * @param {(visitor: import('../../services/api/schema').VisitorDetail) => void} props.onSelect
 * @param {(searchText: string) => void} props.onAdd
 * @param {() => void} props.onClose
 */
export default function VisitorPickerSheet({ siteId, onSelect, onAdd, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const visitorsQuery = useVisitors(siteId, { query });
  const emptyState = query
    ? {
        icon: 'search-outline',
        title: t('sites.visitors.noMatchTitle'),
        message: t('sites.visitors.noMatchMessage'),
      }
    : {
        icon: 'people-outline',
        title: t('sites.visitors.emptyTitle'),
        message: t('sites.visitors.emptyMessage'),
      };

  return (
    <Sheet
      visible
      fullHeight
      scroll={false}
      onClose={onClose}
      title={t('sites.checkIn.chooseVisitor')}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('sites.visitors.search')}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('sites.visitorForm.newTitle')}
          onPress={() => onAdd(searchText.trim())}
        />
      }
    >
      <QueryList
        variant="rows"
        query={visitorsQuery}
        empty={emptyState}
        renderItem={({ item: visitor }) => (
          <UserRow
            user={visitor}
            avatarSize={40}
            subtitle={joinDetails(visitor.company, visitor.service)}
            trailing={visitor.openCheckIn ? <OnSitePill checkIn={visitor.openCheckIn} /> : null}
            onPress={() => onSelect(visitor)}
          />
        )}
      />
    </Sheet>
  );
}
