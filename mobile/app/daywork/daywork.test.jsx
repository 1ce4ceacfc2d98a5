import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen } from '../../test';
import { createApplicant, createJob, createPage } from '../../test/jobFactories';
import InvitationBanner from './InvitationBanner';
import socketHandlers from './socketHandlers';
import UrgentDayworkScreen from './UrgentDayworkScreen';
import UrgentResponsesScreen from './UrgentResponsesScreen';

describe('Need crew now', () => {
  async function renderForm(routes, params) {
    await renderScreen(UrgentDayworkScreen, {
      params,
      routes: {
        'GET /daywork/defaults': {
          role: 'deckhand',
          licenseTags: [],
          location: { portCode: 'antibes' },
          day: 'today',
          startTimes: { today: '10:30:00', tomorrow: '08:00:00' },
          rateMinor: 18000,
          currency: 'EUR',
          positions: 1,
          organizationId: null,
          employerCoversFee: false,
        },
        'POST /daywork/audience': { count: 7, onlineCount: 2 },
        'GET /me/organizations': createPage(),
        'GET /job-quote': { payMinor: 18000, amountMinor: 18000, payoutMinor: 16200 },
        ...routes,
      },
    });
    await screen.findByText('2 online');
  }

  async function selectTomorrow() {
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' })));
  }

  it('prefers the overrides of the route to the defaults', async () => {
    await renderForm({}, { overrides: { positions: 3 } });

    expect(screen.getByLabelText('Positions')).toHaveDisplayValue('3');
  });

  it('suggests the start time of the selected day', async () => {
    await renderForm();

    await selectTomorrow();

    expect(screen.getByLabelText('Start time')).toHaveDisplayValue('08:00');
  });

  it('keeps a typed start time when the day changes', async () => {
    await renderForm();
    fireEvent.changeText(screen.getByLabelText('Start time'), '1315');

    await selectTomorrow();

    expect(screen.getByLabelText('Start time')).toHaveDisplayValue('13:15');
  });

  it('explains the daily limit', async () => {
    await renderForm({ 'POST /daywork/jobs': createErrorResponse('urgent_job_limit', { status: 429 }) });

    fireEvent.press(screen.getByRole('button', { name: 'Notify crew now' }));

    expect(await screen.findByText(/You can send 5 urgent jobs in 24 hours/)).toBeOnTheScreen();
  });
});

describe('Responses', () => {
  const applicant = createApplicant({ viewedAt: '2027-03-01T13:00:00Z' });
  const job = createJob({ urgent: true, endDate: '2099-03-10', startTime: '08:00:00' });

  function renderResponses(routes) {
    return renderScreen(UrgentResponsesScreen, {
      params: { jobId: 'job-1' },
      socketHandlers,
      routes: {
        'GET /jobs/job-1': job,
        'GET /daywork/jobs/job-1': { jobId: 'job-1', notifiedCount: 7 },
        'GET /jobs/job-1/applications': createPage(applicant),
        'POST /offers': { id: 'contract-1' },
        ...routes,
      },
    });
  }

  it('shows an answer when its event arrives', async () => {
    const { api, socketServer } = await renderResponses({ 'GET /jobs/job-1/applications': createPage() });
    await screen.findByText('Waiting for answers');
    api.setRoutes({ 'GET /jobs/job-1/applications': createPage(applicant) });

    await act(async () => socketServer.emitToClient('application:update', { jobId: 'job-1' }));

    expect(await screen.findByText('Jonas Ekdahl')).toBeOnTheScreen();
  });

  it('shows the offer button after a failed load is retried', async () => {
    const failure = createErrorResponse('internal_error', { status: 500 });
    const { api } = await renderResponses({
      'GET /jobs/job-1': failure,
      'GET /jobs/job-1/applications': failure,
    });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.setRoutes({ 'GET /jobs/job-1': job, 'GET /jobs/job-1/applications': createPage(applicant) });

    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Offer €180' })).toBeOnTheScreen();
  });

  it('sends the advertised terms in one tap', async () => {
    const { api } = await renderResponses();

    fireEvent.press(await screen.findByRole('button', { name: 'Offer €180' }));

    await screen.findByText('Offer sent to Jonas.');
    expect(api.getRequests('POST /offers')[0].body).toMatchObject({
      recipientId: 'user-jonas',
      jobId: 'job-1',
      startDate: '2099-03-10',
      endDate: '2099-03-10',
      rateMinor: 18000,
      terms: 'Start at 08:00 in Antibes.',
    });
  });
});

describe('Invitation banner', () => {
  const ANSWER_ROUTE = 'POST /jobs/job-1/applications';

  async function renderInvitations(jobIds, answerResponse) {
    const result = await renderScreen(InvitationBanner, {
      socketHandlers,
      routes: { [ANSWER_ROUTE]: answerResponse, 'POST /notifications/notice-job-1/read': {} },
    });
    for (const jobId of jobIds) {
      const notification = {
        id: `notice-${jobId}`,
        subject: 'urgent_job',
        subjectId: jobId,
        title: jobId,
        body: 'Antibes',
      };
      await act(async () => result.socketServer.emitToClient('notification:new', notification));
    }
    return result;
  }

  it('answers the displayed job when a second one has arrived', async () => {
    const { api } = await renderInvitations(['job-1', 'job-2'], createApplicant());

    fireEvent.press(screen.getByRole('button', { name: 'I’m available' }));

    await waitFor(() => expect(screen.queryByText('job-1')).toBeNull());
    expect(api.getRequests(ANSWER_ROUTE)).toHaveLength(1);
  });

  it('says so when the job has filled', async () => {
    await renderInvitations(['job-1'], createErrorResponse('job_filled', { status: 409 }));

    fireEvent.press(screen.getByRole('button', { name: 'I’m available' }));

    expect(await screen.findByText(/has been filled/)).toBeOnTheScreen();
  });
});
