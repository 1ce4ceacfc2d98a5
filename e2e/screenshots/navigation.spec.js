import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';

const steps = createButtonSteps('Open menu');

test('side-menu', captureScreen({ user: 'maya', path: '/', steps }));
test('side-menu-employer', captureScreen({ user: 'tom', path: '/contracts', steps }));
