import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import { OptionSheet } from '../../components/form';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

function formatJobDetails(job) {
  return joinDetails(formatDateRange(job.startDate, job.endDate), job.location.name);
}

/**
 * @param {object} props
 * @param {import('../../services/api/schema').OwnJob[]} props.jobs
 * @param {import('../../services/api/schema').OwnJob} props.selectedJob
 * @param {(jobId: string) => void} props.onChange
 */
export default function JobPicker({ jobs, selectedJob, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card divided>
        <ListRow
          icon="briefcase-outline"
          title={t('recommendations.picksFor', { title: selectedJob.title })}
          subtitle={formatJobDetails(selectedJob)}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('recommendations.chooseJob')}
        options={jobs.map((job) => ({ value: job.id, label: job.title, description: formatJobDetails(job) }))}
        value={selectedJob.id}
        onChange={onChange}
      />
    </>
  );
}
