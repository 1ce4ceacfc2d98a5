import { captureScreen, test } from '../support';
import { createUrgentJob } from '../support/daywork';
import { createHiddenUser } from '../support/users';

function createEmployer() {
  return createHiddenUser({ name: 'Noa Keller', role: 'captain', mode: 'employer' });
}

function buildUrgentJobPath(screenPath, listPath) {
  return async ({ api }) => {
    const { items } = await api.get(listPath);
    return `${screenPath}?jobId=${items.find((job) => job.urgent).id}`;
  };
}

test('need-crew-now', captureScreen({ user: 'tom', path: '/urgent-daywork' }));

test(
  'urgent-responses',
  captureScreen({ user: 'tom', path: buildUrgentJobPath('/urgent-responses', '/me/jobs') }),
);

test(
  'urgent-responses-waiting',
  captureScreen({
    user: createEmployer,
    path: async (user) => `/urgent-responses?jobId=${(await createUrgentJob(user, { role: 'chef' })).jobId}`,
    states: false,
  }),
);

test(
  'urgent-job-detail',
  captureScreen({
    user: 'maya',
    path: buildUrgentJobPath('/job-detail', '/search/jobs?roles=deckhand'),
    states: false,
  }),
);

test(
  'urgent-banner',
  captureScreen({
    user: 'noor',
    path: '/jobs',
    steps: async (page) => {
      await createUrgentJob(await createEmployer(), { role: 'steward' });
      await page.getByRole('button', { name: 'I’m available' }).waitFor();
    },
  }),
);
