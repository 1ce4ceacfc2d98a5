import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';

/** @param {{job: import('../../../services/api/schema').JobDetail}} props */
export default function EmployerActions({ job: { id, state, urgent, applicants } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editJob = () => navigation.navigate('PostJob', { jobId: id });
  if (state === 'draft') return <Button label={t('jobs.mine.finishDraft')} onPress={editJob} />;

  const secondaryAction =
    state === 'closed'
      ? {
          icon: 'copy-outline',
          label: t('jobs.actions.duplicate'),
          onPress: () => navigation.navigate('PostJob', { duplicateOfJobId: id }),
        }
      : { icon: 'create-outline', label: t('common.edit'), onPress: editJob };

  return (
    <ButtonRow>
      <Button variant="secondary" {...secondaryAction} />
      <Button
        label={t('jobs.detail.seeApplicants', { count: applicants.total })}
        onPress={() => navigation.navigate(urgent ? 'UrgentResponses' : 'Applicants', { jobId: id })}
      />
    </ButtonRow>
  );
}
