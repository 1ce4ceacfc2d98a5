import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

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
      await page.getByText('Job type').scrollIntoViewIfNeeded();
    },
  }),
);

test(
  'jobs-end',
  captureScreen({
    user: 'maya',
    path: '/jobs',
    steps: async (page) => {
      await page.getByRole('searchbox').fill('delivery');
      await page.getByRole('button', { name: /^Charter deckhand/ }).waitFor({ state: 'detached' });
    },
  }),
);

test('jobs-role-filter', captureScreen({ user: 'maya', path: '/jobs', steps: createButtonSteps('Role') }));

test(
  'jobs-more-roles',
  captureScreen({ user: 'maya', path: '/jobs', steps: createButtonSteps('Role', 'More roles') }),
);

test('jobs-date-filter', captureScreen({ user: 'maya', path: '/jobs', steps: createButtonSteps('Date') }));

test(
  'jobs-port-filter',
  captureScreen({
    user: 'maya',
    path: '/jobs',
    steps: createButtonSteps(/^Filters/, /search from another port/),
  }),
);

test('job-detail', captureScreen({ user: 'maya', path: buildFoundJobPath('watersports') }));

test(
  'job-detail-applied',
  captureScreen({ user: 'maya', path: buildFoundJobPath('charter deckhand'), states: false }),
);

test(
  'job-detail-closed',
  captureScreen({
    user: 'maya',
    path: async ({ api }) => {
      const { items } = await api.get('/me/saved-jobs');
      return `/job-detail?jobId=${items.find((job) => job.state === 'closed').id}`;
    },
    states: false,
  }),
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
  captureScreen({ user: 'maya', path: buildFoundJobPath('watersports'), steps: createButtonSteps('Apply') }),
);

test(
  'job-withdraw-dialog',
  captureScreen({ user: 'maya', path: buildFoundJobPath('deck/stew'), steps: createButtonSteps('Withdraw') }),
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

test(
  'post-job-errors',
  captureScreen({ user: 'tom', path: '/post-job', steps: createButtonSteps('Publish') }),
);

test(
  'post-job-vessel',
  captureScreen({ user: 'maya', path: '/post-job', steps: createButtonSteps(/^Vessel or company/) }),
);

test('my-jobs', captureScreen({ user: 'tom', path: '/my-jobs' }));

test(
  'my-jobs-drafts',
  captureScreen({ user: 'tom', path: '/post-job', steps: createButtonSteps('Save draft') }),
);

test(
  'my-jobs-actions',
  captureScreen({ user: 'tom', path: '/my-jobs', steps: createButtonSteps('Actions for Charter deckhand') }),
);

test(
  'my-jobs-close',
  captureScreen({
    user: 'tom',
    path: '/my-jobs',
    steps: createButtonSteps('Actions for Charter deckhand', 'Close job'),
  }),
);

test(
  'my-jobs-delete-dialog',
  captureScreen({
    user: 'tom',
    path: '/my-jobs?state=draft',
    steps: createButtonSteps(/^Actions for/, 'Delete draft'),
  }),
);

test('my-jobs-past', captureScreen({ user: 'tom', path: '/my-jobs?state=past' }));

test('applicants', captureScreen({ user: 'tom', path: buildOwnJobPath('/applicants', 'Charter deckhand') }));

test(
  'applicants-decline-dialog',
  captureScreen({
    user: 'tom',
    path: buildOwnJobPath('/applicants', 'Charter deckhand'),
    steps: createButtonSteps('Decline'),
  }),
);

test('crew', captureScreen({ user: 'tom', path: '/crew' }));

test(
  'crew-no-results',
  captureScreen({ user: 'tom', path: '/crew', steps: (page) => page.getByRole('searchbox').fill('pilot') }),
);

test('crew-filters', captureScreen({ user: 'tom', path: '/crew', steps: createButtonSteps(/^Filters/) }));
