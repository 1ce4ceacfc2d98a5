import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

function captureConnections(steps) {
  return captureScreen({ user: 'maya', path: '/network', steps });
}

test('network', captureConnections());
test(
  'network-no-matches',
  captureConnections((page) => page.getByRole('searchbox').fill('zzz')),
);
test('network-menu', captureConnections(createButtonSteps('More actions')));
test('network-remove-dialog', captureConnections(createButtonSteps('More actions', 'Remove connection')));
test('network-requests', captureScreen({ user: 'maya', path: '/network?tab=requests' }));
test('network-following', captureScreen({ user: 'tom', path: '/network?tab=following' }));
