import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import OnlineButton from '../../components/OnlineButton';
import { useConfirm } from '../../context/OverlayContext';
import ContractButton from './ContractButton';
import { useDeclineApplication } from './queries';

/** @param {{applicant: import('../../services/api/schema').Applicant, jobId: string, isHiring: boolean}} props */
export default function ApplicantButtons({ applicant, jobId, isHiring }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const declineApplication = useDeclineApplication(jobId);
  const { id: userId, name } = applicant.crew;
  const openComposer = () => navigation.navigate('OfferComposer', { userId, jobId });
  const canOffer = isHiring && !applicant.contractId;

  async function handleDecline() {
    const isConfirmed = await confirm({
      title: t('applications.decline.title', { name }),
      message: t('applications.decline.message'),
      confirmLabel: t('applications.decline.label'),
      destructive: true,
    });
    if (isConfirmed) declineApplication.mutate(userId);
  }

  return (
    <ButtonRow>
      {canOffer && applicant.state !== 'declined' ? (
        <OnlineButton
          size="small"
          variant="outline"
          label={t('applications.decline.label')}
          loading={declineApplication.isPending}
          onPress={handleDecline}
        />
      ) : null}
      <Button
        size="small"
        variant="secondary"
        label={t('applications.message')}
        onPress={() => navigation.navigate('Chat', { userId })}
      />
      {canOffer ? (
        <OnlineButton size="small" label={t('applications.sendOffer')} onPress={openComposer} />
      ) : null}
      {applicant.contractId ? <ContractButton size="small" application={applicant} /> : null}
    </ButtonRow>
  );
}
