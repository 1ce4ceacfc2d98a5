import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import Pill from '../../components/Pill';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { useIsSocketConnected } from '../../services/socket';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getJobStatus, trimSeconds } from '../jobs/jobRules';

/** @param {{job?: import('../../services/api/schema').JobDetail, notifiedCount?: number}} props */
export default function ResponsesHeader({ job, notifiedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsSocketConnected();
  const title = t('daywork.responses.title');
  if (!job) return <Header tone="navy" title={title} />;

  function renderStatus() {
    const status = getJobStatus(job);
    if (status !== 'open') return <Pill tone="navy" label={t(`jobs.statuses.${status}`)} />;
    return isConnected ? <Pill tone="accent" icon="radio" label={t('daywork.responses.live')} /> : null;
  }

  return (
    <Header tone="navy" title={title} actions={<View style={styles.status}>{renderStatus()}</View>}>
      <ListRow
        chevron
        leading={<OrganizationThumbnail organization={job.organization} fallbackId={job.employer.id} />}
        title={
          <Text variant="headline" numberOfLines={1}>
            {job.title}
          </Text>
        }
        subtitle={joinDetails(
          formatDate(job.startDate, { weekday: true }),
          job.startTime && trimSeconds(job.startTime),
          job.location.name,
        )}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={styles.job}
      />
      <View style={styles.stats}>
        <Stat value={notifiedCount} label={t('daywork.responses.notified')} />
        <Divider vertical />
        <Stat value={job.applicants?.total} label={t('daywork.responses.answered')} />
        <Divider vertical />
        <Stat
          value={t('daywork.responses.bookedValue', { filled: job.filledPositions, total: job.positions })}
          label={t('daywork.responses.booked')}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: 8 },
  job: { marginTop: -12, marginBottom: -4 },
  stats: { flexDirection: 'row' },
});
