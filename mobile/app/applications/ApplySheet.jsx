import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../components/Button';
import {
  applyServerErrors,
  FormError,
  longTextRule,
  TextField,
  useFormDraft,
  useValidatedForm,
} from '../../components/form';
import Sheet from '../../components/Sheet';
import { MAX_LONG_TEXT_LENGTH } from '../../config/limits';
import { useToast } from '../../context/OverlayContext';
import ChecklistSummary from '../credentials/ChecklistSummary';
import JobHeadline from '../jobs/JobHeadline';
import { useApplyToJob } from './queries';

const applicationSchema = object({ note: longTextRule });

/**
 * Mount it to open it. An unsent note is restored the next time.
 *
 * @param {{job: import('../../services/api/schema').JobDetail, onClose: () => void}} props
 */
export default function ApplySheet({ job, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const applyToJob = useApplyToJob(job.id);
  const form = useValidatedForm(applicationSchema, { note: job.application?.note ?? '' });
  const clearDraft = useFormDraft(`application.${job.id}`, form);

  const handleSend = form.handleSubmit(async (details) => {
    try {
      await applyToJob.mutateAsync(details);
      clearDraft();
      onClose();
      showToast(t('applications.apply.sent'), { tone: 'success' });
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label={t('applications.apply.send')}
        loading={form.formState.isSubmitting}
        onPress={handleSend}
      />
    </>
  );

  return (
    <Sheet visible onClose={onClose} title={t('applications.apply.title')} footer={footer}>
      <JobHeadline job={job} />
      <ChecklistSummary checklist={job.checklist} />
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('applications.apply.note')}
        placeholder={t('applications.apply.notePlaceholder')}
        hint={t('applications.apply.hint', { name: job.employer.name })}
        limit={MAX_LONG_TEXT_LENGTH}
      />
    </Sheet>
  );
}
