import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Note from '../../components/Note';
import CredentialRow from './CredentialRow';
import { createReplaceAction } from './credentialStatus';

/** @param {{credential: import('./credentialStatus').OwnCredential}} props One that needs a new upload. */
export default function AttentionCard({ credential }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <CredentialRow credential={credential} />
      {credential.reviewerNote ? (
        <Note tone="danger" title={t('credentials.verifierNote')} style={styles.note}>
          {credential.reviewerNote}
        </Note>
      ) : null}
      <Button variant="secondary" size="small" {...createReplaceAction(credential, navigation)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 12 },
  note: { marginBottom: 8 },
});
