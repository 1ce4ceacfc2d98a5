import { useTranslation } from 'react-i18next';

import CardHeadline from '../../components/CardHeadline';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import { formatMoney } from '../../utils/money';
import { formatJobPoster } from './jobRules';

/**
 * The thumbnail, title, poster and rate of a job.
 *
 * @param {{job: import('./jobRules').JobSummary}} props
 */
export default function JobHeadline({ job }) {
  const { t } = useTranslation();
  return (
    <CardHeadline
      leading={<OrganizationThumbnail organization={job.organization} fallbackId={job.employer.id} />}
      title={job.title}
      subtitle={formatJobPoster(job)}
      amount={formatMoney(job.rateMinor, job.currency)}
      amountCaption={t(`common.rateUnit.${job.rateUnit}`)}
    />
  );
}
