import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

function captureCommunity(routePath, { user = 'sipho', query = 'riviera', ...screen } = {}) {
  async function getPath({ api }) {
    const { items } = await api.get('/communities', { params: { query } });
    return `${routePath}?communityId=${items[0].id}`;
  }
  return captureScreen({ user, path: getPath, ...screen });
}

test('communities', captureScreen({ user: 'maya', path: '/communities' }));
test(
  'communities-no-matches',
  captureScreen({
    user: 'maya',
    path: '/communities',
    steps: (page) => page.getByRole('searchbox').fill('zzz'),
  }),
);
test('community', captureCommunity('/community'));
test('community-locked', captureCommunity('/community', { query: 'galley', states: false }));
test('community-menu', captureCommunity('/community', { steps: createButtonSteps('More actions') }));
test('community-members', captureCommunity('/community-members'));
test('edit-community', captureCommunity('/edit-community', { states: false }));
test('new-community', captureScreen({ user: 'maya', path: '/new-community', states: false }));
