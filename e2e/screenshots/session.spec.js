import { captureScreen, test } from '../support';
import { failRequest } from '../support/screenshotVariants';

function captureWithResponse(urlPattern, handleRoute, options) {
  return captureScreen({
    ...options,
    user: 'maya',
    path: '/rewards',
    states: false,
    beforeLoad: (page) => page.route(urlPattern, handleRoute),
  });
}

function sendMalformedBody(route) {
  return route.fulfill({ json: {} });
}

test('first-load-failed', captureWithResponse('**/api/catalog', failRequest));
test('crash', captureWithResponse('**/api/me/rewards', sendMalformedBody, { crashes: true }));
