import { captureScreen, test } from '../support';

/** Returns a `path` function for the completed job at `jobIndex`, newest first. */
function getPromptPath(jobIndex) {
  return async ({ api, id }) => {
    const { items } = await api.get(`/users/${id}/job-history`);
    return `/review-prompt?contractId=${items.at(jobIndex).id}`;
  };
}

test('review-prompt', captureScreen({ user: 'maya', path: getPromptPath(0) }));
test('review-prompt-reviewed', captureScreen({ user: 'maya', path: getPromptPath(-1), states: false }));
test(
  'review-prompt-rated',
  captureScreen({
    user: 'maya',
    path: getPromptPath(0),
    steps: (page) => page.getByRole('radio', { name: '4 stars' }).click(),
  }),
);
test('reviews', captureScreen({ user: 'maya', path: ({ id }) => `/reviews?userId=${id}` }));
test('job-history', captureScreen({ user: 'maya', path: ({ id }) => `/job-history?userId=${id}` }));
