import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Pill from '../../components/Pill';
import Rating from '../../components/Rating';
import Text from '../../components/Text';
import UserRow from '../../components/UserRow';
import { formatRelativeTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';
import ChecklistSummary from '../credentials/ChecklistSummary';
import ShortlistButton from '../saved/ShortlistButton';
import ApplicationStatusPill from './ApplicationStatusPill';

/** @param {{applicant: import('../../services/api/schema').Applicant}} props The children are the buttons. */
export default function ApplicantCard({ applicant, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRoleLabel } = useCatalog();
  const { crew, note, checklist, createdAt } = applicant;
  const isRated = crew.ratingCount > 0;

  function renderStatus() {
    if (applicant.hired) return <ApplicationStatusPill status="hired" />;
    if (applicant.contractId) return <ApplicationStatusPill status="offered" icon={null} />;
    if (applicant.state === 'declined') return <Pill label={t('applications.applicants.declined')} />;
    if (!applicant.viewedAt) return <Pill tone="primary" label={t('applications.applicants.new')} />;
    return formatRelativeTime(createdAt);
  }

  return (
    <Card style={styles.card}>
      <UserRow
        user={crew}
        subtitle={
          <View style={styles.details}>
            <Text variant="meta" color="textSecondary">
              {joinDetails(getRoleLabel(crew.roles[0]), !isRated && t('common.rating.none'))}
            </Text>
            {isRated ? <Rating average={crew.ratingAvg} count={crew.ratingCount} /> : null}
          </View>
        }
        trailing={renderStatus()}
        action={<ShortlistButton crew={crew} color="primaryText" style={styles.bookmark} />}
        onPress={() => navigation.navigate('PublicProfile', { userId: crew.id })}
        style={styles.user}
      />
      {note ? <Text variant="bodySmall">{note}</Text> : null}
      <ChecklistSummary checklist={checklist} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 14 },
  user: { marginVertical: -10 },
  bookmark: { marginRight: -12, marginLeft: -8 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
