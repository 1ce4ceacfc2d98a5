import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import OnlineButton from '../../../components/OnlineButton';
import { useConfirm } from '../../../context/OverlayContext';
import ApplySheet from '../../applications/ApplySheet';
import ContractButton from '../../applications/ContractButton';
import { useWithdrawApplication } from '../../applications/queries';
import AvailableButton from '../../daywork/AvailableButton';
import { isJobOpen } from '../jobRules';

/** @param {{job: import('../../../services/api/schema').JobDetail}} props */
export default function ApplicantActions({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const withdrawApplication = useWithdrawApplication();
  const [isApplying, setIsApplying] = useState(false);
  const { application } = job;

  async function handleWithdraw() {
    const isConfirmed = await confirm({
      title: t('applications.withdraw.title'),
      message: t('applications.withdraw.message'),
      confirmLabel: t('applications.withdraw.label'),
      destructive: true,
    });
    if (isConfirmed) withdrawApplication.mutate(job.id);
  }

  function renderMainButton() {
    if (application?.contractId) return <ContractButton application={application} />;
    if (application?.state === 'declined') return null;
    if (!isJobOpen(job)) return <Button disabled label={t('jobs.detail.notHiring')} />;
    if (application && application.state !== 'withdrawn') {
      return (
        <OnlineButton
          variant="outline"
          label={t('applications.withdraw.label')}
          loading={withdrawApplication.isPending}
          onPress={handleWithdraw}
        />
      );
    }
    if (job.urgent) return <AvailableButton jobId={job.id} icon={null} />;
    return (
      <OnlineButton
        label={t(application ? 'applications.apply.again' : 'applications.apply.label')}
        offlineMessage={t('applications.apply.offline')}
        onPress={() => setIsApplying(true)}
      />
    );
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="chatbubble-outline"
          label={t('applications.message')}
          onPress={() => navigation.navigate('Chat', { userId: job.employer.id })}
        />
        {renderMainButton()}
      </ButtonRow>
      {isApplying ? <ApplySheet job={job} onClose={() => setIsApplying(false)} /> : null}
    </>
  );
}
