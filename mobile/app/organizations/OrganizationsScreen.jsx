import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SkeletonRow from '../../components/SkeletonRow';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import FollowButton from './FollowButton';
import NewOrganizationSheet from './NewOrganizationSheet';
import OrganizationRow from './OrganizationRow';
import { useOrganizations } from './queries';

export default function OrganizationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useOrganizations({ query: useDebouncedValue(searchText.trim()) });
  const addAction = { label: t('organizations.field.add'), onPress: () => setIsAdding(true) };

  const header = (
    <Header
      title={t('organizations.directory.title')}
      actions={<IconButton icon="add-circle-outline" {...addAction} />}
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('organizations.directory.search')}
      />
    </Header>
  );

  return (
    <Screen background="surface" header={header}>
      <QueryList
        variant="rows"
        skeleton={<SkeletonRow tile />}
        query={query}
        empty={{
          icon: 'boat-outline',
          title: t('organizations.directory.emptyTitle'),
          message: t('organizations.directory.emptyMessage'),
          action: addAction,
        }}
        renderItem={({ item }) => (
          <OrganizationRow organization={item} action={<FollowButton compact organization={item} />} />
        )}
      />
      {isAdding ? (
        <NewOrganizationSheet
          onCreated={({ id }) => navigation.navigate('Organization', { organizationId: id })}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Screen>
  );
}
