import { captureScreen, test } from '../support';

test('verified-cv', captureScreen({ user: 'maya', path: '/verified-cv' }));
