import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import { formatDateRange } from '../../utils/dates';

/** @param {{job: import('../../services/api/schema').CompletedJob}} props */
export default function CompletedJobRow({ job }) {
  const { t } = useTranslation();
  const organizationName = job.organization?.name ?? t('reviews.history.private');
  return (
    <ListRow
      accessible
      leading={<OrganizationThumbnail organization={job.organization} fallbackId={job.id} size={48} />}
      title={job.title}
      subtitle={`${organizationName}\n${formatDateRange(job.startDate, job.endDate)}`}
      trailing={<Icon name="checkmark-circle" color="success" />}
    />
  );
}
