import { useTranslation } from 'react-i18next';

import OnlineButton from '../../components/OnlineButton';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';
import { useApplyToJob } from '../applications/queries';

/**
 * Applies to an urgent job in one tap.
 *
 * @param {{jobId: string, onAnswered?: () => void}} props Other props go to `Button`.
 */
export default function AvailableButton({ jobId, onAnswered, ...buttonProps }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const applyToJob = useApplyToJob(jobId);

  async function handlePress() {
    try {
      await applyToJob.mutateAsync({ note: '' });
      showToast(t('daywork.answer.sent'), { tone: 'success' });
      onAnswered?.();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <OnlineButton
      icon="flash"
      label={t('daywork.answer.label')}
      loading={applyToJob.isPending}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
