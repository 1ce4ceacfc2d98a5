import { captureScreen, getSeededUser, test } from '../support';

/** Reports every badge as new, so that a banner is on the screen during each variant. */
async function celebrateAllBadges(page) {
  const rewards = await getSeededUser('maya').api.get('/me/rewards');
  await page.route('**/api/me/rewards', (route) =>
    route.fulfill({ json: { ...rewards, hasCelebrations: true } }),
  );
  await page.route('**/api/me/celebrations/claim', (route) =>
    route.fulfill({ json: { level: rewards.level, badges: rewards.badges } }),
  );
}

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
test(
  'celebration',
  captureScreen({ user: 'maya', path: '/jobs', states: false, beforeLoad: celebrateAllBadges }),
);
