import { captureScreen, test } from '../support';

function createPathResolver(listPath, query, screenPath) {
  return async (user) => {
    const { items } = await user.api.get(listPath, { params: { query } });
    return `${screenPath}=${items[0].id}`;
  };
}

const getHalcyonPath = (route) => createPathResolver('/organizations', 'halcyon', `${route}?organizationId`);
const getCommunityPath = (query, route) => createPathResolver('/communities', query, `${route}?communityId`);

test('network', captureScreen({ user: 'maya', path: '/network' }));
test('network-requests', captureScreen({ user: 'maya', path: '/network?tab=requests' }));
test('network-following', captureScreen({ user: 'tom', path: '/network?tab=following' }));
test(
  'network-connect',
  captureScreen({
    user: 'tom',
    path: createPathResolver('/conversations/recipients', 'luca', '/public-profile?userId'),
    states: false,
  }),
);
test('organizations', captureScreen({ user: 'maya', path: '/organizations' }));
test('organization', captureScreen({ user: 'tom', path: getHalcyonPath('/organization') }));
test('edit-organization', captureScreen({ user: 'tom', path: getHalcyonPath('/edit-organization') }));
test('communities', captureScreen({ user: 'maya', path: '/communities' }));
test('community', captureScreen({ user: 'maya', path: getCommunityPath('riviera', '/community') }));
test('community-locked', captureScreen({ user: 'maya', path: getCommunityPath('galley', '/community') }));
test(
  'community-members',
  captureScreen({ user: 'maya', path: getCommunityPath('riviera', '/community-members') }),
);
test('new-community', captureScreen({ user: 'maya', path: '/new-community', states: false }));
