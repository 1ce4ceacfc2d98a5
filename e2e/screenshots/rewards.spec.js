import { captureScreen, test } from '../support';

test('rewards', captureScreen({ user: 'maya', path: '/rewards' }));
test(
  'rewards-referral',
  captureScreen({
    user: 'maya',
    path: '/rewards',
    steps: (page) => page.getByText('Open Fairlead each day').scrollIntoViewIfNeeded(),
  }),
);
test('badges', captureScreen({ user: 'maya', path: '/badges' }));
test('xp-history', captureScreen({ user: 'maya', path: '/xp-history' }));
