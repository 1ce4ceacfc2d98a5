import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import SectionHeader from '../../../components/SectionHeader';
import TextButton from '../../../components/TextButton';
import { useCatalog } from '../../catalog/queries';
import RequirementChecklist from '../../credentials/RequirementChecklist';

/**
 * The viewer's checklist, or a plain list for the job's employer.
 *
 * @param {{job: import('../../../services/api/schema').JobDetail}} props
 */
export default function RequirementsCard({ job: { checklist, licenseTags, minExperience } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLicenseLabel } = useCatalog();
  if (checklist) {
    const licenseToUpload = checklist.licenses.find(({ state }) => !['verified', 'pending'].includes(state));
    return (
      <Card style={styles.card}>
        <RequirementChecklist isOwn checklist={checklist} />
        {licenseToUpload ? (
          <TextButton
            inline
            icon="cloud-upload-outline"
            label={t('credentials.checklist.upload', { license: getLicenseLabel(licenseToUpload.code) })}
            onPress={() => navigation.navigate('UploadCredential', { type: licenseToUpload.code })}
            style={styles.upload}
          />
        ) : null}
      </Card>
    );
  }

  const labels = licenseTags.map(getLicenseLabel);
  if (minExperience) labels.push(t('credentials.checklist.experience', { count: minExperience }));
  if (labels.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('credentials.checklist.title')} />
      <PillRow>
        {labels.map((label) => (
          <Pill key={label} label={label} />
        ))}
      </PillRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  upload: { alignSelf: 'flex-start' },
});
