import { captureScreen, test } from '../support';

test('job-picks', captureScreen({ user: 'maya', path: '/jobs?tab=picks' }));

test('crew-picks', captureScreen({ user: 'tom', path: '/crew?order=picks' }));

test(
  'crew-picks-job-sheet',
  captureScreen({
    user: 'tom',
    path: '/crew?order=picks',
    steps: (page) => page.getByRole('button', { name: /Picks for/ }).click(),
  }),
);
