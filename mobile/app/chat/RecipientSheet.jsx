import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useCatalog } from '../catalog/queries';
import { useRecipients } from './queries';

/** @param {{title?: string, onSelect: (userId: string) => void, onClose: () => void}} props */
export default function RecipientSheet({ title, onSelect, onClose }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const recipientsQuery = useRecipients(query);
  const emptyKey = query ? 'noMatches' : 'noContacts';

  return (
    <Sheet
      visible
      fullHeight
      scroll={false}
      title={title ?? t('chat.newMessage')}
      onClose={onClose}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chat.recipients.search')}
        />
      }
    >
      <QueryList
        variant="rows"
        query={recipientsQuery}
        empty={{
          icon: 'people-outline',
          title: t(`chat.recipients.${emptyKey}.title`),
          message: t(`chat.recipients.${emptyKey}.message`),
        }}
        renderItem={({ item }) => (
          <UserRow
            chevron
            user={item}
            subtitle={getRoleLabel(item.roles[0])}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </Sheet>
  );
}
