import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../../test';
import { createApplicant, createJob } from '../../../test/jobFactories';
import JobDetailScreen from './JobDetailScreen';

function renderJob(job, routes) {
  return renderScreen(JobDetailScreen, {
    params: { jobId: 'job-1' },
    routes: { 'GET /jobs/job-1': job, ...routes },
  });
}

it('shows the payout that the server quotes', async () => {
  await renderJob(createJob());

  expect(await screen.findByText('€810 for 5 days')).toBeOnTheScreen();
});

it('opens the upload form for the first license without a document', async () => {
  const licenses = [
    { code: 'stcw', state: 'pending' },
    { code: 'tender', state: 'missing' },
  ];
  const checklist = { licenses, experience: null, hasDateConflict: false, metCount: 0, totalCount: 2 };
  const { onNavigate } = await renderJob(createJob({ checklist }));

  fireEvent.press(await screen.findByRole('button', { name: 'Upload proof of Tender' }));

  expect(onNavigate).toHaveBeenCalledWith('UploadCredential', { type: 'tender' });
});

it('offers no Apply button on an ended job', async () => {
  await renderJob(createJob({ ended: true }));

  expect(await screen.findByRole('button', { name: 'Hiring ended' })).toBeDisabled();
});

it('keeps the note when the application is refused', async () => {
  await renderJob(createJob(), {
    'POST /jobs/job-1/applications': createErrorResponse('job_filled', { status: 409 }),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Free all week.');

  fireEvent.press(screen.getByRole('button', { name: 'Send application' }));

  await screen.findByText('This job has been filled.');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Free all week.');
});

it('opens the contract of a hired applicant', async () => {
  const application = createApplicant({ state: 'offered', contractId: 'contract-1', hired: true });
  const { onNavigate } = await renderJob(createJob({ state: 'filled', application }));

  fireEvent.press(await screen.findByRole('button', { name: 'View contract' }));

  expect(onNavigate).toHaveBeenCalledWith('ContractDetail', { contractId: 'contract-1' });
});
