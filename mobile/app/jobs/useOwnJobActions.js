import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/OverlayContext';
import { useCloseJob, useDeleteDraft } from './queries';

/**
 * Returns the `ActionSheet` entries for a job of the signed-in user.
 *
 * @param {import('./jobRules').JobSummary} job
 * @param {() => void} [onDeleted]
 */
export function useOwnJobActions({ id, title, state }, onDeleted) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const closeJob = useCloseJob();
  const deleteDraft = useDeleteDraft(onDeleted);

  function createConfirmedAction(name, icon, mutation) {
    const label = t(`jobs.actions.${name}.label`);
    async function confirmAndRun() {
      const isConfirmed = await confirm({
        title: t(`jobs.actions.${name}.title`),
        message: t(`jobs.actions.${name}.message`, { title }),
        confirmLabel: label,
        destructive: true,
      });
      if (isConfirmed) mutation.mutate(id);
    }
    return { label, icon, destructive: true, onPress: confirmAndRun };
  }

  return [
    state !== 'closed' && {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('PostJob', { jobId: id }),
    },
    {
      label: t('jobs.actions.duplicate'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('PostJob', { duplicateOfJobId: id }),
    },
    (state === 'open' || state === 'filled') &&
      createConfirmedAction('close', 'lock-closed-outline', closeJob),
    state === 'draft' && createConfirmedAction('delete', 'trash-outline', deleteDraft),
  ].filter(Boolean);
}
