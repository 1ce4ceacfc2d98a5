import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Logo from '../../components/Logo';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import TextButton from '../../components/TextButton';
import { useSignOut } from '../auth/queries';
import StandaloneScreen from '../StandaloneScreen';

/**
 * Shows until the account and the catalog have loaded once on this device.
 *
 * @param {{query: import('@tanstack/react-query').UseQueryResult}} props
 */
export default function SessionLoadingScreen({ query }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <StandaloneScreen>
      <QueryPlaceholder query={query} skeleton={<Logo size={88} />} skeletonStyle={styles.centered} />
      {query.isError || query.isPaused ? (
        <TextButton label={t('app.signOut')} onPress={() => signOut.mutate()} style={styles.centered} />
      ) : null}
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center', marginVertical: 16 },
});
