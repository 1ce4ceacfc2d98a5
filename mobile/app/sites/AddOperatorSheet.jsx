import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useCatalog } from '../catalog/queries';
import { useAddOperator } from './mutations';
import { useOperatorCandidates } from './queries';

/** @param {{siteId: string, onClose: () => void}} props */
export default function AddOperatorSheet({ siteId, onClose }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const candidatesQuery = useOperatorCandidates(siteId, query);
  const addOperator = useAddOperator(siteId);

  function renderCandidate({ item: user }) {
    const addButton = (
      <Button
        size="small"
        variant="secondary"
        label={t('common.add')}
        aria-label={t('sites.operators.addUser', { name: user.name })}
        loading={addOperator.isPending ? addOperator.variables === user.id : false}
        onPress={() => addOperator.mutate(user.id, { onSuccess: onClose })}
      />
    );
    return <UserRow user={user} subtitle={getRoleLabel(user.roles[0])} action={addButton} />;
  }

  return (
    <Sheet
      visible
      fullHeight
      scroll={false}
      onClose={onClose}
      title={t('sites.operators.add')}
      header={
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('sites.operators.search')}
        />
      }
    >
      {query ? (
        <QueryList
          variant="rows"
          query={candidatesQuery}
          empty={{
            icon: 'search-outline',
            title: t('sites.operators.noMatchTitle'),
            message: t('sites.operators.searchMessage'),
          }}
          renderItem={renderCandidate}
        />
      ) : (
        <EmptyState
          icon="people-outline"
          title={t('sites.operators.searchTitle')}
          message={t('sites.operators.searchMessage')}
        />
      )}
    </Sheet>
  );
}
