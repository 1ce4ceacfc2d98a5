import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

function createHalcyonPathResolver(route) {
  return async ({ api }) => {
    const { items } = await api.get('/organizations', { params: { query: 'halcyon' } });
    return `${route}?organizationId=${items[0].id}`;
  };
}

test('organizations', captureScreen({ user: 'maya', path: '/organizations' }));
test(
  'new-organization',
  captureScreen({
    user: 'tom',
    path: '/organizations',
    steps: createButtonSteps('Add a vessel or company'),
  }),
);
test('organization', captureScreen({ user: 'tom', path: createHalcyonPathResolver('/organization') }));
test(
  'organization-add-manager',
  captureScreen({
    user: 'tom',
    path: createHalcyonPathResolver('/organization'),
    steps: createButtonSteps('Add manager'),
  }),
);
test(
  'edit-organization',
  captureScreen({ user: 'tom', path: createHalcyonPathResolver('/edit-organization') }),
);
