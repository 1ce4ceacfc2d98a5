import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import SectionHeader from '../../components/SectionHeader';
import { createStyles } from '../../context/ThemeContext';
import { useSuggestedUsers } from './queries';
import SuggestionCard from './SuggestionCard';

export default function Suggestions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const users = useSuggestedUsers().data?.items ?? [];
  if (users.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('network.suggestions.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {users.map((user) => (
          <SuggestionCard key={user.id} user={user} />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { marginHorizontal: -spacing.gutter, marginBottom: 8 },
  content: { gap: 10, paddingHorizontal: spacing.gutter },
}));
