import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OnlineButton from '../../components/OnlineButton';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';
import { useProposeOffer } from '../contracts/queries';
import { trimSeconds } from '../jobs/jobRules';

/**
 * Offers an urgent job on its advertised terms. A job that was since rescheduled opens the composer instead.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').UserSummary} props.crew
 * @param {import('../../services/api/schema').JobDetail} props.job
 */
export default function QuickOfferButton({ crew, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const proposeOffer = useProposeOffer();
  // One id per button, so that a double tap or a retry after a timeout creates one contract.
  const [clientId] = useState(() => randomUUID());
  const { id: jobId, startDate, endDate, startTime, rateMinor, rateUnit, currency, employerCoversFee } = job;

  async function sendOffer() {
    const terms = startTime
      ? t('daywork.responses.offerTerms', { time: trimSeconds(startTime), port: job.location.name })
      : '';
    const scope = { clientId, recipientId: crew.id, jobId };
    const pay = { rateMinor, rateUnit, currency, employerCoversFee };
    try {
      await proposeOffer.mutateAsync({ ...scope, ...pay, startDate, endDate, terms });
      showToast(t('daywork.responses.offerSent', { name: getFirstName(crew.name) }), { tone: 'success' });
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  if (!job.urgent) {
    const openComposer = () => navigation.navigate('OfferComposer', { userId: crew.id, jobId });
    return <OnlineButton size="small" label={t('applications.sendOffer')} onPress={openComposer} />;
  }
  return (
    <OnlineButton
      size="small"
      icon="document-text-outline"
      label={t('daywork.responses.offer', { amount: formatMoney(rateMinor, currency) })}
      loading={proposeOffer.isPending}
      onPress={sendOffer}
    />
  );
}
