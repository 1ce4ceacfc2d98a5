import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createCurrentUser, renderScreen } from '../../test';
import { ANTIBES, createUserSummary } from '../../test/factories';
import { createJob, createPage } from '../../test/jobFactories';
import CrewScreen from '../crew/CrewScreen';
import JobsScreen from '../jobs/JobsScreen';

const CREW_PICK = createUserSummary({ location: ANTIBES, distanceKm: 1, reasons: ['worked_together'] });

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

function renderCrewPicks({ mode = 'employer', openJobs = [], jobId }) {
  return renderScreen(CrewScreen, {
    currentUser: createCurrentUser({ mode }),
    params: { order: 'picks', jobId },
    routes: {
      'GET /me/jobs': createPage(...openJobs),
      'GET /search/crew': createPage({ ...CREW_PICK, reasons: undefined }),
      'GET /search/crew/count': { count: 0, capped: false },
      'GET /recommendations/jobs/newest-job/crew': createPage(CREW_PICK),
    },
  });
}

it('requests job picks with the filters of the All tab', async () => {
  const routes = {
    'GET /search/jobs': createPage(createJob()),
    'GET /recommendations/jobs': createPage(createJob({ reasons: ['worked_together'] })),
  };
  const { api } = await renderScreen(JobsScreen, { routes });
  await screen.findByText('Charter deckhand');

  fireEvent.press(screen.getByRole('tab', { name: 'AI picks' }));

  await screen.findByText('Past employer');
  expect(api.getRequests('GET /recommendations/jobs')[0].params).toEqual(
    api.getRequests('GET /search/jobs')[0].params,
  );
});

it('shows the picks of the newest job when the selected job is no longer open', async () => {
  await renderCrewPicks({ openJobs: [createJob({ id: 'newest-job' })], jobId: 'closed-job' });

  expect(await screen.findByText('Worked for you')).toBeOnTheScreen();
});

it('keeps the job sheet open when large text leaves room for one column', async () => {
  setFontScale(1);
  await renderCrewPicks({ openJobs: [createJob({ id: 'newest-job' })] });
  fireEvent.press(await screen.findByText('Picks for Charter deckhand'));

  await act(async () => setFontScale(2));

  expect(screen.getByText('Choose a job')).toBeOnTheScreen();
});

it('asks an employer without an open job to post one', async () => {
  const { onNavigate } = await renderCrewPicks({ openJobs: [] });

  fireEvent.press(await screen.findByRole('button', { name: 'Post a job' }));

  expect(onNavigate).toHaveBeenCalledWith('PostJob', undefined);
});

it('has no AI picks switch on Crew in crew mode', async () => {
  await renderCrewPicks({ mode: 'crew' });

  await screen.findByText('Tom Harding');
  expect(screen.queryByRole('switch', { name: 'AI picks' })).toBeNull();
});
