import { useTranslation } from 'react-i18next';

import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SkeletonForm from '../../../components/SkeletonForm';
import { useLocalJobDrafts } from '../../../stores/localJobDrafts';
import { useViewerPort } from '../../search/useSearch';
import { useJob } from '../queries';
import JobEditor from './JobEditor';
import { createBlankValues, createDuplicateValues, createJobValues } from './jobForm';

/**
 * Route params: none, `{localDraftId}`, `{jobId}` to edit a job, or `{duplicateOfJobId, overrides?}` to copy
 * one. `overrides` replace form values of the copy.
 */
export default function PostJobScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, duplicateOfJobId, overrides, localDraftId } = route.params ?? {};
  const localDraft = useLocalJobDrafts().find(({ id }) => id === localDraftId);
  const viewerPort = useViewerPort();
  const query = useJob(jobId ?? duplicateOfJobId);
  const source = query.data;
  const header = <Header leading="close" title={t(jobId ? 'jobs.form.editTitle' : 'jobs.post')} />;

  if (!jobId && !duplicateOfJobId) {
    return (
      <JobEditor
        header={header}
        draftKey={`job.${localDraftId ?? 'new'}`}
        defaultValues={localDraft?.values ?? createBlankValues(viewerPort)}
        localDraftId={localDraftId}
      />
    );
  }
  if (!source) {
    return (
      <Screen scroll background="surface" header={header}>
        <QueryView query={query} skeleton={<SkeletonForm />} />
      </Screen>
    );
  }
  return jobId ? (
    <JobEditor
      header={header}
      draftKey={`job.edit.${jobId}`}
      defaultValues={createJobValues(source)}
      job={source}
    />
  ) : (
    <JobEditor
      header={header}
      draftKey={`job.duplicate.${duplicateOfJobId}`}
      defaultValues={{ ...createDuplicateValues(source), ...overrides }}
    />
  );
}
