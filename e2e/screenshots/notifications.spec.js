import { captureScreen, test } from '../support';

test('notifications', captureScreen({ user: 'maya', path: '/notifications' }));
