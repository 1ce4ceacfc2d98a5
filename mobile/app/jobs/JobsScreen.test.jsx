import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateFilters } from '../../stores/filters';
import { createCurrentUser, renderScreen } from '../../test';
import { createJob, createPage } from '../../test/jobFactories';
import JobsScreen from './JobsScreen';

async function renderJobs(options) {
  const routes = {
    'GET /search/jobs': createPage(createJob()),
    'GET /search/jobs/count': { count: 99, capped: true },
    'GET /me/job-alerts': createPage(),
    'POST /me/job-alerts': {},
  };
  const { api, onNavigate } = await renderScreen(JobsScreen, { routes, ...options });
  await screen.findByText('Charter deckhand');
  return { api, onNavigate, getLastParams: () => api.getRequests('GET /search/jobs').at(-1).params };
}

async function openFilters() {
  fireEvent.press(screen.getByRole('button', { name: /^Filters/ }));
  await screen.findByText('Show 99+ jobs');
}

it('shows the calendar dates of a job in a time zone west of UTC', async () => {
  await renderJobs();

  expect(screen.getByText('10–14 Mar 2099')).toBeOnTheScreen();
});

it('opens with a 100 km radius', async () => {
  const { getLastParams } = await renderJobs();

  expect(getLastParams().radiusKm).toBe(100);
});

it('has no radius when the port of the user has no coordinates', async () => {
  const homePort = { name: 'Lake Garda', portCode: null, country: null, hasCoordinates: false };

  const { getLastParams } = await renderJobs({ currentUser: createCurrentUser({ profile: { homePort } }) });

  expect(getLastParams().radiusKm).toBeUndefined();
});

it('applies the radius of the slider', async () => {
  const { getLastParams } = await renderJobs();
  await openFilters();

  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 2);
  fireEvent.press(screen.getByText('Show 99+ jobs'));

  await screen.findByText('Charter deckhand');
  expect(getLastParams().radiusKm).toBe(25);
});

it('keeps the filters when the sheet is closed without applying', async () => {
  await renderJobs();
  await openFilters();

  fireEvent.press(screen.getByText('Clear all'));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Remove 100 km' })).toBeOnTheScreen();
});

it('creates an alert from filters that are not applied yet', async () => {
  const { api } = await renderJobs();
  await openFilters();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Freelance' }));

  fireEvent.press(screen.getByRole('switch', { name: 'Alert me to new matches' }));

  await screen.findByText(/^Alert on/);
  expect(api.getRequests('POST /me/job-alerts')[0].body.types).toEqual(['freelance']);
});

it('opens urgent daywork in employer mode', async () => {
  const { onNavigate } = await renderJobs({ currentUser: createCurrentUser({ mode: 'employer' }) });

  fireEvent.press(screen.getByRole('button', { name: 'Need crew now' }));

  expect(onNavigate).toHaveBeenCalledWith('UrgentDaywork', undefined);
});

it('ignores remembered dates that have passed', async () => {
  const { getLastParams } = await renderJobs();

  await act(async () =>
    updateFilters('jobs', { roles: ['captain'], dates: { start: '2020-01-01', end: '2020-01-02' } }),
  );

  await screen.findByText('Charter deckhand');
  expect([getLastParams().roles, getLastParams().dateFrom]).toEqual([['captain'], undefined]);
});

it('tells an employer that an empty search leaves out their own jobs', async () => {
  await renderScreen(JobsScreen, {
    currentUser: createCurrentUser({ mode: 'employer' }),
    routes: { 'GET /search/jobs': createPage() },
  });

  expect(await screen.findByText('No jobs from others')).toBeOnTheScreen();
});
