import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import SafetyNote from './SafetyNote';

/** @param {{conversation?: import('../../services/api/schema').ConversationDetail}} props */
export default function EmptyChat({ conversation }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SafetyNote conversation={conversation} />
      <EmptyState art="empty-bottle" title={t('chat.start.title')} message={t('chat.start.message')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 16 },
});
