import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserSummary, renderScreen } from '../../test';
import { createApplicant, createJob, createPage } from '../../test/jobFactories';
import ApplicantsScreen from './ApplicantsScreen';

const VIEWS_ROUTE = 'POST /jobs/job-1/applications/views';
const viewedApplicant = createApplicant({ viewedAt: '2027-03-01T13:00:00Z' });

function renderApplicants(applicants, job = createJob()) {
  return renderScreen(ApplicantsScreen, {
    params: { jobId: 'job-1' },
    routes: {
      'GET /jobs/job-1': job,
      'GET /jobs/job-1/applications': createPage(...applicants),
      [VIEWS_ROUTE]: {},
    },
  });
}

it('reports only the unviewed applicants as viewed', async () => {
  const newApplicant = createApplicant({ id: 'application-2', crew: createUserSummary({ id: 'user-ben' }) });

  const { api } = await renderApplicants([viewedApplicant, newApplicant]);

  await waitFor(() =>
    expect(api.getRequests(VIEWS_ROUTE).map(({ body }) => body)).toEqual([{ crewIds: ['user-ben'] }]),
  );
});

it('opens the offer composer for the applicant and the job', async () => {
  const { onNavigate } = await renderApplicants([viewedApplicant]);

  fireEvent.press(await screen.findByRole('button', { name: 'Send offer' }));

  expect(onNavigate).toHaveBeenCalledWith('OfferComposer', { userId: 'user-jonas', jobId: 'job-1' });
});

it('offers no Decline button while an offer is open', async () => {
  await renderApplicants([{ ...viewedApplicant, state: 'offered', contractId: 'contract-1' }]);

  await screen.findByRole('button', { name: 'View offer' });
  expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
});

it('offers no Send offer button once the job has ended', async () => {
  await renderApplicants([viewedApplicant], createJob({ ended: true }));

  await screen.findByText('Charter deckhand');
  await screen.findByText('Jonas Ekdahl');
  expect(screen.queryByRole('button', { name: 'Send offer' })).toBeNull();
});

it('opens the AI picks for a job without applicants', async () => {
  const { onNavigate } = await renderApplicants([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Find crew' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {
    screen: 'Crew',
    params: { order: 'picks', jobId: 'job-1' },
  });
});
