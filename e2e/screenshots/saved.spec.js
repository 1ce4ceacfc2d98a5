import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

test('saved-jobs', captureScreen({ user: 'maya', path: '/saved' }));

test('saved-alerts', captureScreen({ user: 'maya', path: '/saved?tab=alerts' }));

test(
  'saved-empty-search',
  captureScreen({ user: 'maya', path: '/jobs', steps: (page) => page.getByRole('searchbox').fill('purser') }),
);

test('shortlist', captureScreen({ user: 'tom', path: '/shortlist' }));

test(
  'shortlist-note',
  captureScreen({
    user: 'tom',
    path: '/shortlist',
    steps: createButtonSteps(/^Calm on the lines/),
  }),
);

test(
  'shortlist-profile',
  captureScreen({
    user: 'tom',
    path: async ({ api }) => `/public-profile?userId=${(await api.get('/me/shortlist')).items[1].id}`,
    steps: (page) => page.getByText('On your shortlist').scrollIntoViewIfNeeded(),
  }),
);
