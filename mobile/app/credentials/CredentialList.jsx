import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MetaItem from '../../components/MetaItem';
import Note from '../../components/Note';
import SectionHeader from '../../components/SectionHeader';
import { useCurrentUser } from '../auth/queries';
import { useCatalog } from '../catalog/queries';
import AttentionCard from './AttentionCard';
import CredentialRow from './CredentialRow';
import { listCredentialsNeedingUpload } from './credentialStatus';

/** @param {{credentials: import('./credentialStatus').OwnCredential[]}} props */
export default function CredentialList({ credentials }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verified } = useCurrentUser().profile;
  const { getLicense } = useCatalog();
  if (credentials.length === 0) {
    return (
      <EmptyState
        art="empty-document"
        title={t('credentials.empty.title')}
        message={t('credentials.empty.message')}
      />
    );
  }

  const needingUpload = listCredentialsNeedingUpload(credentials);
  const onFile = credentials.filter((credential) => !needingUpload.includes(credential));
  const hasId = verified || onFile.some(({ type }) => getLicense(type)?.group === 'id');
  const addIdAction = {
    label: t('credentials.addId'),
    onPress: () => navigation.navigate('UploadCredential', { type: 'passport' }),
  };

  return (
    <>
      {hasId ? null : (
        <Note icon="shield-checkmark" action={addIdAction} style={styles.prompt}>
          {t('credentials.verifyPrompt')}
        </Note>
      )}
      {needingUpload.length > 0 ? (
        <SectionHeader
          title={t('credentials.needsAttention')}
          detail={t('credentials.attentionCount', { count: needingUpload.length, total: credentials.length })}
        />
      ) : null}
      {needingUpload.map((credential) => (
        <AttentionCard key={credential.id} credential={credential} />
      ))}
      {onFile.length > 0 ? (
        <>
          <SectionHeader
            title={t('credentials.onFile')}
            style={needingUpload.length > 0 ? styles.secondHeader : null}
          >
            {verified ? (
              <MetaItem
                icon="shield-checkmark"
                color="primaryText"
                label={t('credentials.profileVerified')}
              />
            ) : null}
          </SectionHeader>
          <Card divided>
            {onFile.map((credential) => (
              <CredentialRow key={credential.id} credential={credential} />
            ))}
          </Card>
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: 8 },
  secondHeader: { marginTop: 8 },
});
