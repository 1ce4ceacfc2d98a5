import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

test('job-picks', captureScreen({ user: 'maya', path: '/jobs?tab=picks' }));

test('crew-picks', captureScreen({ user: 'tom', path: '/crew?order=picks' }));

test(
  'crew-picks-job-sheet',
  captureScreen({
    user: 'tom',
    path: '/crew?order=picks',
    steps: createButtonSteps(/Picks for/),
  }),
);
