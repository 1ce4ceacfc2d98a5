import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MetaItem from '../../components/MetaItem';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import { formatDateRange } from '../../utils/dates';
import LocationMeta from '../search/LocationMeta';
import { getImminentStart, getJobStatus, trimSeconds } from './jobRules';

const STATUS_PILLS = {
  draft: { tone: 'warning', icon: 'create' },
  filled: { tone: 'success', icon: 'checkmark-circle' },
  ended: { icon: 'time' },
  closed: { icon: 'lock-closed' },
};

/**
 * The dates, the location and the pills of a job, as two sibling rows.
 *
 * @param {{job: import('./jobRules').JobSummary & {startTime?: string}, weekday?: boolean}} props
 */
export default function JobFacts({ job, weekday = false }) {
  const { t } = useTranslation();
  const status = getJobStatus(job);
  const imminentStart = status === 'open' && getImminentStart(job);

  return (
    <>
      <View style={styles.meta}>
        <MetaItem
          icon="calendar-clear-outline"
          label={formatDateRange(job.startDate, job.endDate, { weekday })}
        />
        {job.startTime ? <MetaItem icon="time-outline" label={trimSeconds(job.startTime)} /> : null}
        <LocationMeta location={job.location} distanceKm={job.distanceKm} />
      </View>
      <PillRow style={styles.pills}>
        {status === 'open' ? null : <Pill label={t(`jobs.statuses.${status}`)} {...STATUS_PILLS[status]} />}
        {job.employer.verified ? (
          <Pill tone="primary" icon="shield-checkmark" label={t('jobs.verified')} />
        ) : null}
        {imminentStart ? (
          <Pill tone="warning" icon="flash" label={t(`jobs.starts.${imminentStart}`)} />
        ) : null}
        {job.urgent && status === 'open' ? (
          <Pill tone="navy" label={t('daywork.urgent')} />
        ) : (
          <Pill label={t(`jobs.types.${job.type}`)} />
        )}
      </PillRow>
    </>
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  pills: { columnGap: 4 },
});
