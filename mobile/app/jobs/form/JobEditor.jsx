import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {
  applyServerErrors,
  FormError,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../../components/form';
import Screen from '../../../components/Screen';
import { useToast } from '../../../context/OverlayContext';
import { useIsOnline } from '../../../stores/connectivity';
import { deleteLocalJobDraft, saveLocalJobDraft } from '../../../stores/localJobDrafts';
import { useOnlineAction } from '../../../utils/useOnlineAction';
import { useSaveJob } from '../queries';
import JobFields from './JobFields';
import { buildJobInput, jobSchema } from './jobForm';

/**
 * @param {object} props
 * @param {React.ReactElement} props.header
 * @param {string} props.draftKey The key under which unsaved input survives a restart.
 * @param {object} props.defaultValues
 * @param {import('../../../services/api/schema').JobDetail} [props.job] The job to update.
 * @param {string} [props.localDraftId] The local draft that `defaultValues` come from.
 */
export default function JobEditor({ header, draftKey, defaultValues, job, localDraftId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const saveJob = useSaveJob(job?.id);
  const form = useValidatedForm(jobSchema, defaultValues);
  const { isDirty, isSubmitting } = form.formState;
  const clearDraft = useFormDraft(draftKey, form);
  const disableGuard = useDiscardGuard(isDirty, clearDraft);
  const isPublished = Boolean(job) && job.state !== 'draft';

  function finishEditing(savedJob) {
    clearDraft();
    disableGuard();
    showToast(t(`jobs.form.saved.${isPublished ? 'changes' : savedJob.state}`), { tone: 'success' });
    if (job) navigation.goBack();
    else if (savedJob.state === 'draft') navigation.popTo('MyJobs', { state: 'draft' });
    else navigation.replace('JobDetail', { jobId: savedJob.id });
  }

  async function saveValues(values, publish) {
    try {
      const savedJob = await saveJob.mutateAsync(buildJobInput(values, { publish }));
      if (localDraftId) deleteLocalJobDraft(localDraftId);
      finishEditing(savedJob);
    } catch (error) {
      applyServerErrors(form, error, { rateMinor: 'rate' });
    }
  }

  const submitForm = useOnlineAction(
    (publish) => form.handleSubmit((values) => saveValues(values, publish))(),
    t('jobs.form.offline'),
  );

  /** The server stores only complete jobs, so any other new draft is stored on the device. */
  function handleSaveDraft() {
    const values = form.getValues();
    if (job || (isOnline && jobSchema.isValidSync(values))) {
      submitForm(false);
    } else {
      saveLocalJobDraft({ id: localDraftId ?? randomUUID(), values });
      finishEditing({ state: 'draft' });
    }
  }

  function getButtonProps(publish) {
    const loading = saveJob.isPending && saveJob.variables.publish === publish;
    return { loading, disabled: isSubmitting && !loading };
  }

  const footer = (
    <>
      <FormError summary control={form.control} />
      <ButtonRow>
        {isPublished ? null : (
          <Button
            variant="secondary"
            label={t('jobs.form.saveDraft')}
            onPress={handleSaveDraft}
            {...getButtonProps(false)}
          />
        )}
        <Button
          label={t(isPublished ? 'jobs.form.saveChanges' : 'jobs.form.publish')}
          dimmed={!isOnline}
          onPress={() => submitForm(true)}
          {...getButtonProps(true)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={header}
      footer={footer}
      offlineDetail={t('jobs.form.offlineDetail')}
    >
      <JobFields form={form} />
    </Screen>
  );
}
