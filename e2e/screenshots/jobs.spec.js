import { captureScreen, test } from '../support';

function buildFoundJobPath(text) {
  return async ({ api }) => {
    const { items } = await api.get('/search/jobs', { params: { q: text } });
    return `/job-detail?jobId=${items[0].id}`;
  };
}

function buildOwnJobPath(screenPath, title) {
  return async ({ api }) => {
    const { items } = await api.get('/me/jobs');
    return `${screenPath}?jobId=${items.find((job) => job.title === title).id}`;
  };
}

function pressButton(name) {
  return (page) => page.getByRole('button', { name }).click();
}

test('jobs', captureScreen({ user: 'maya', path: '/jobs' }));

test('jobs-employer', captureScreen({ user: 'tom', path: '/jobs', states: false }));

test(
  'jobs-filters',
  captureScreen({
    user: 'maya',
    path: '/jobs',
    steps: async (page) => {
      await page.getByRole('button', { name: /^Filters/ }).click();
      for (const name of ['Temporary', 'Deckhand', 'Tender driver', 'STCW']) {
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
    },
  }),
);

test('job-detail', captureScreen({ user: 'maya', path: buildFoundJobPath('watersports') }));

test(
  'job-detail-applied',
  captureScreen({ user: 'maya', path: buildFoundJobPath('charter deckhand'), states: false }),
);

test(
  'job-detail-own',
  captureScreen({
    user: 'tom',
    path: buildOwnJobPath('/job-detail', 'Charter deckhand'),
    steps: (page) => page.getByText('Deckhand', { exact: true }).scrollIntoViewIfNeeded(),
  }),
);

test(
  'job-apply',
  captureScreen({ user: 'maya', path: buildFoundJobPath('watersports'), steps: pressButton('Apply') }),
);

test('my-applications', captureScreen({ user: 'maya', path: '/my-applications' }));

test(
  'post-job',
  captureScreen({
    user: 'tom',
    path: buildOwnJobPath('/post-job', 'Relief chef for charter'),
    states: false,
  }),
);

test(
  'post-job-details',
  captureScreen({
    user: 'tom',
    path: buildOwnJobPath('/post-job', 'Relief chef for charter'),
    steps: (page) => page.getByRole('textbox', { name: 'Description' }).scrollIntoViewIfNeeded(),
  }),
);

test('post-job-errors', captureScreen({ user: 'tom', path: '/post-job', steps: pressButton('Publish') }));

test(
  'post-job-vessel',
  captureScreen({ user: 'maya', path: '/post-job', steps: pressButton('Vessel or company') }),
);

test('my-jobs', captureScreen({ user: 'tom', path: '/my-jobs' }));

test('applicants', captureScreen({ user: 'tom', path: buildOwnJobPath('/applicants', 'Charter deckhand') }));

test('crew', captureScreen({ user: 'tom', path: '/crew' }));

test('crew-filters', captureScreen({ user: 'tom', path: '/crew', steps: pressButton(/^Filters/) }));
