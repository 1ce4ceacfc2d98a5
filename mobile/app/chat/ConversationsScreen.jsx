import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FloatingButton from '../../components/FloatingButton';
import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import ConversationRow from './ConversationRow';
import ConversationSkeleton from './ConversationSkeleton';
import { useConversations } from './queries';
import RecipientSheet from './RecipientSheet';

const FILTERS = ['all', 'unread', 'offers', 'contracts'];
const EMPTY_ICONS = {
  unread: 'checkmark-done',
  offers: 'document-text-outline',
  contracts: 'lock-closed-outline',
};

export default function ConversationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const [isPickingRecipient, setIsPickingRecipient] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const conversationsQuery = useConversations({ filter, query });
  const newMessageButton = {
    icon: 'create-outline',
    label: t('chat.newMessage'),
    onPress: () => setIsPickingRecipient(true),
  };

  function openChat(userId) {
    setIsPickingRecipient(false);
    navigation.navigate('Chat', { userId });
  }

  function getEmptyState() {
    const key = query ? 'search' : filter;
    return {
      art: 'empty-bottle',
      icon: query ? 'search-outline' : EMPTY_ICONS[filter],
      title: t(`chat.empty.${key}.title`),
      message: t(`chat.empty.${key}.message`),
      action: key === 'all' ? { ...newMessageButton, label: t('chat.empty.all.action') } : undefined,
    };
  }

  return (
    <Screen
      background="surface"
      header={
        <Header leading="menu" title={t('chat.title')}>
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('chat.search')} />
          <ChipRow scroll role="radiogroup" aria-label={t('chat.filterLabel')}>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={t(`chat.filters.${value}`)}
                selected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </Header>
      }
      floatingButtons={<FloatingButton {...newMessageButton} />}
    >
      <QueryList
        variant="rows"
        query={conversationsQuery}
        skeleton={<ConversationSkeleton />}
        empty={getEmptyState()}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
      />
      {isPickingRecipient ? (
        <RecipientSheet onSelect={openChat} onClose={() => setIsPickingRecipient(false)} />
      ) : null}
    </Screen>
  );
}
