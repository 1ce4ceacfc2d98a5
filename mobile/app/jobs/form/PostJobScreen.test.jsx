import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveLocalJobDraft } from '../../../stores/localJobDrafts';
import { createErrorResponse, renderScreen } from '../../../test';
import { createJob, createPage } from '../../../test/jobFactories';
import { createJobValues } from './jobForm';
import PostJobScreen from './PostJobScreen';

const job = createJob({
  startTime: '08:00:00',
  locationInput: { portCode: null, lat: 43.2, lng: 7.6, name: 'Near Antibes' },
});

async function renderForm(params, routes) {
  const result = await renderScreen(PostJobScreen, {
    params,
    routes: {
      'GET /jobs/job-1': job,
      'GET /me/organizations': createPage(),
      'GET /job-quote': job.rateQuote,
      ...routes,
    },
  });
  await screen.findByText('Crew receive €162 a day after the 10% fee.');
  return result;
}

it('sends the edited rate in minor units with the unchanged fields', async () => {
  const { api } = await renderForm({ jobId: 'job-1' }, { 'PUT /jobs/job-1': job });
  fireEvent.changeText(screen.getByLabelText('Rate'), '150,5');

  fireEvent.press(screen.getByText('Save changes'));

  await screen.findByText('Changes saved.');
  expect(api.getRequests('PUT /jobs/job-1')[0].body).toMatchObject({
    rateMinor: 15050,
    startTime: '08:00',
    location: { lat: 43.2, lng: 7.6 },
  });
});

it('requires new dates for a duplicate', async () => {
  await renderForm({ duplicateOfJobId: 'job-1' });

  fireEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText('Choose a start date.')).toBeOnTheScreen();
});

it('shows an error as soon as the start date is moved past the end date', async () => {
  await renderForm({ jobId: 'job-1' });
  fireEvent.press(screen.getByRole('button', { name: /^Start date/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Friday 20 March 2099' }));

  expect(await screen.findByText('End date can’t be before the start date.')).toBeOnTheScreen();
});

it('clears the error of a rate when its currency is selected', async () => {
  await renderForm({ jobId: 'job-1' });
  fireEvent.changeText(screen.getByLabelText('Rate'), '$180');
  fireEvent.press(screen.getByText('Save changes'));
  await screen.findByText('Check the highlighted fields.');

  fireEvent.press(screen.getByRole('button', { name: 'Currency: EUR' }));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'USD' })));

  await screen.findByText('Crew receive $162 a day after the 10% fee.');
  expect(screen.queryByText('Check the highlighted fields.')).toBeNull();
});

it('shows a field error of the server', async () => {
  const refusal = createErrorResponse('job_start_in_past', {
    status: 422,
    fields: { startDate: { code: 'job_start_in_past' } },
  });
  await renderForm({ jobId: 'job-1' }, { 'PUT /jobs/job-1': refusal });

  fireEvent.press(screen.getByText('Save changes'));

  expect(await screen.findByText('That date has already passed at this port.')).toBeOnTheScreen();
});

it('blocks posting while offline', async () => {
  const { adapters } = await renderForm({ jobId: 'job-1' });
  act(() => adapters.network.emitChange(false));

  fireEvent.press(screen.getByText('Save changes'));

  expect(await screen.findByText('Posting a job needs a connection.')).toBeOnTheScreen();
});

it('saves a complete draft while offline', async () => {
  saveLocalJobDraft({ id: 'draft-1', values: createJobValues(job) });
  const { adapters } = await renderForm({ localDraftId: 'draft-1' });
  act(() => adapters.network.emitChange(false));

  fireEvent.press(screen.getByText('Save draft'));

  expect(await screen.findByText('Draft saved.')).toBeOnTheScreen();
});

it('repeats the client id when a failed job is published again', async () => {
  saveLocalJobDraft({ id: 'draft-1', values: createJobValues(job) });
  const failure = createErrorResponse('internal_error', { status: 500 });
  const { api } = await renderForm({ localDraftId: 'draft-1' }, { 'POST /jobs': failure });
  fireEvent.press(screen.getByText('Publish'));
  await screen.findByText(/went wrong/);

  fireEvent.press(screen.getByText('Publish'));

  await waitFor(() => expect(api.getRequests('POST /jobs')).toHaveLength(2));
  const [firstId, secondId] = api.getRequests('POST /jobs').map(({ body }) => body.clientId);
  expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
});
