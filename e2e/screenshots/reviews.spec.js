import { captureScreen, test } from '../support';

async function getPromptPath({ api, id }) {
  const { items } = await api.get(`/users/${id}/job-history`);
  return `/review-prompt?contractId=${items[0].id}`;
}

test(
  'review-prompt',
  captureScreen({
    user: 'maya',
    path: getPromptPath,
    steps: (page) => page.getByRole('radio', { name: '4 stars' }).click(),
  }),
);
test('reviews', captureScreen({ user: 'maya', path: ({ id }) => `/reviews?userId=${id}` }));
test('job-history', captureScreen({ user: 'maya', path: ({ id }) => `/job-history?userId=${id}` }));
