import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useIsLargeText } from '../../utils/useIsLargeText';
import CredentialList from './CredentialList';
import CredentialListSkeleton from './CredentialListSkeleton';
import { invalidateCredentials, useCredentials } from './queries';

/** @param {{header: React.ReactElement}} props The profile editor's header. */
export default function CredentialsTab({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useCredentials();
  const isLargeText = useIsLargeText();

  const footer = (
    <>
      <Button
        icon="add"
        label={t('credentials.add')}
        onPress={() => navigation.navigate('UploadCredential')}
        style={styles.button}
      />
      {isLargeText ? null : (
        <Text variant="caption" color="textSecondary">
          {t('credentials.formats')}
        </Text>
      )}
    </>
  );
  return (
    <Screen
      scroll
      header={header}
      onRefresh={() => invalidateCredentials(queryClient)}
      contentStyle={styles.content}
      footer={footer}
      footerStyle={styles.footer}
    >
      <QueryView query={query} skeleton={<CredentialListSkeleton />}>
        {(credentials) => <CredentialList credentials={credentials} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  button: { flexGrow: 1 },
});
