import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import JobSummaryCard from './JobSummaryCard';
import { useOwnJobActions } from './useOwnJobActions';

/** @param {{job: import('../../services/api/schema').OwnJob}} props */
export default function OwnJobCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useOwnJobActions(job);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { total, unviewed } = job.applicants;

  const draftRow = {
    icon: 'create-outline',
    title: t('jobs.mine.finishDraft'),
    onPress: () => navigation.navigate('PostJob', { jobId: job.id }),
  };
  const applicantsRow = {
    icon: 'people-outline',
    title: t('jobs.applicants', { count: total }),
    subtitle: t('jobs.positionsFilled', { filled: job.filledPositions, count: job.positions }),
    trailing:
      unviewed > 0 ? <Pill tone="primary" label={t('jobs.mine.newApplicants', { count: unviewed })} /> : null,
    onPress: () => navigation.navigate(job.urgent ? 'UrgentResponses' : 'Applicants', { jobId: job.id }),
  };
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('jobs.mine.openActions', { title: job.title })}
      onPress={() => setIsMenuOpen(true)}
      style={styles.menuButton}
    />
  );

  return (
    <>
      <JobSummaryCard
        job={job}
        footer={
          <ListRow
            titleColor="primaryText"
            action={menuButton}
            {...(job.state === 'draft' ? draftRow : applicantsRow)}
          />
        }
      />
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={job.title}
        actions={actions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -8 },
});
