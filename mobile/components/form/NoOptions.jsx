import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Text from '../Text';

/** @param {{query: string}} props The search text that left a pick list empty. */
export default function NoOptions({ query }) {
  const { t } = useTranslation();
  return (
    <Text color="textSecondary" align="center" style={styles.message}>
      {query ? t('form.noMatches', { query }) : t('form.noOptions')}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { padding: 24 },
});
