import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import { formatDateTime } from '../../utils/dates';
import { getApplicationStatus } from './applicationStatus';
import ApplicationStatusPill from './ApplicationStatusPill';

/**
 * The status of the user's own application, and when it was viewed or else sent.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').ApplicationSummary} props.application
 * @param {import('../../services/api/schema').JobSummary} props.job
 */
export default function ApplicationStatusRow({ application, job }) {
  const { t } = useTranslation();
  const status = getApplicationStatus(application, job);
  const { viewedAt, createdAt } = application;

  return (
    <PillRow style={styles.row}>
      <ApplicationStatusPill status={status} />
      <Text variant="meta" color="textSecondary">
        {t(viewedAt ? 'applications.seenAt' : 'applications.sentAt', {
          time: formatDateTime(viewedAt ?? createdAt),
        })}
      </Text>
    </PillRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
