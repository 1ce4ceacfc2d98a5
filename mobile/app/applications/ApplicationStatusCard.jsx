import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import ApplicationStatusRow from './ApplicationStatusRow';

/** @param {React.ComponentProps<typeof ApplicationStatusRow>} props */
export default function ApplicationStatusCard({ application, job }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('applications.yours')} />
      {application.note ? (
        <Text variant="bodySmall" color="textSecondary">
          {application.note}
        </Text>
      ) : null}
      <ApplicationStatusRow application={application} job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
});
