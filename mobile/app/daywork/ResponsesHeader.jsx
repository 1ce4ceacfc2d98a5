import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import Header from '../../components/Header';
import Pill from '../../components/Pill';
import Stat from '../../components/Stat';
import { useIsSocketConnected } from '../../services/socket';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import JobHeaderRow from '../jobs/JobHeaderRow';
import { getJobStatus, trimSeconds } from '../jobs/jobRules';

function formatJobSubtitle({ startDate, startTime, location }) {
  return joinDetails(
    formatDate(startDate, { weekday: true }),
    startTime && trimSeconds(startTime),
    location.name,
  );
}

/** @param {{jobQuery: ReturnType<typeof import('../jobs/queries').useJob>, notifiedCount?: number}} props */
export default function ResponsesHeader({ jobQuery, notifiedCount }) {
  const { t } = useTranslation();
  const isConnected = useIsSocketConnected();
  const job = jobQuery.data;
  const bookedValue =
    job && t('daywork.responses.bookedValue', { filled: job.filledPositions, total: job.positions });

  function renderStatus() {
    const status = getJobStatus(job);
    if (status !== 'open') return <Pill tone="navy" label={t(`jobs.statuses.${status}`)} />;
    return isConnected ? <Pill tone="accent" icon="radio" label={t('daywork.responses.live')} /> : null;
  }

  return (
    <Header
      tone="navy"
      title={t('daywork.responses.title')}
      actions={job ? <View style={styles.status}>{renderStatus()}</View> : null}
    >
      <JobHeaderRow query={jobQuery} formatSubtitle={formatJobSubtitle} />
      <View style={styles.stats}>
        <Stat value={notifiedCount} label={t('daywork.responses.notified')} />
        <Divider vertical />
        <Stat value={job?.applicants?.total} label={t('daywork.responses.answered')} />
        <Divider vertical />
        <Stat value={bookedValue} label={t('daywork.responses.booked')} />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: 8 },
  stats: { flexDirection: 'row', marginTop: 6 },
});
