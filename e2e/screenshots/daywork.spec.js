import { captureScreen, test } from '../support';
import { createHiddenEmployer } from '../support/contracts';
import { createUrgentJob } from '../support/daywork';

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
    user: createHiddenEmployer,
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
      await createUrgentJob(await createHiddenEmployer(), { role: 'steward' });
      await page.getByRole('button', { name: 'I’m available' }).waitFor();
    },
  }),
);
