import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import { createStyles } from '../../context/ThemeContext';
import { useSuggestedUsers } from './queries';
import SuggestionCard, { CARD_WIDTH } from './SuggestionCard';

const SKELETON_COUNT = 3;

export default function Suggestions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, isLoading } = useSuggestedUsers();
  const users = data?.items ?? [];
  if (users.length === 0 && !isLoading) return null;

  return (
    <>
      <SectionHeader title={t('network.suggestions.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {isLoading
          ? Array.from({ length: SKELETON_COUNT }, (_, index) => (
              <Skeleton key={index} width={CARD_WIDTH} height={200} />
            ))
          : null}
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
