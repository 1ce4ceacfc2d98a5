import { captureScreen, test } from '../support';
import { ACKNOWLEDGEMENT_LABEL } from '../support/sites';

function captureOperatorScreen(path, steps) {
  return captureScreen({ user: 'tom', path, steps });
}

function createCheckInPath(visitorName) {
  return async ({ api }) => {
    const [site] = (await api.get('/sites')).items;
    if (!site) return '/check-in';
    const [visitor] = (await api.get(`/sites/${site.id}/visitors`, { params: { query: visitorName } })).items;
    return `/check-in?siteId=${site.id}&visitorId=${visitor.id}`;
  };
}

function createClickStep(role, name) {
  return (page) => page.getByRole(role, { name }).first().click();
}

test('visitors', captureOperatorScreen('/visitors'));
test('visitors-first-run', captureScreen({ user: 'maya', path: '/visitors', states: false }));
test(
  'visitors-search',
  captureOperatorScreen('/visitors', (page) => page.getByRole('searchbox').fill('mar')),
);
test('visitors-menu', captureOperatorScreen('/visitors', createClickStep('button', 'Site menu')));
test('visitor-form', captureOperatorScreen('/visitors', createClickStep('button', /^Élodie Garnier/)));
test(
  'check-in',
  captureOperatorScreen(createCheckInPath('Élodie'), createClickStep('checkbox', ACKNOWLEDGEMENT_LABEL)),
);
test('check-in-expired-document', captureOperatorScreen(createCheckInPath('Marek')));
test('check-in-open-visit', captureScreen({ user: 'tom', path: createCheckInPath('Nadia'), states: false }));
test('check-in-visitor-picker', captureOperatorScreen('/check-in', createClickStep('button', 'Visitor')));
test('on-site', captureOperatorScreen('/on-site'));
test('roll-call', captureOperatorScreen('/roll-call', createClickStep('checkbox', 'Henrik Aalto')));
test('visitor-log', captureOperatorScreen('/visitor-log'));
test('visitor-log-entry', captureOperatorScreen('/visitor-log', createClickStep('button', 'Anaïs Roche')));
test('site-editor', captureScreen({ user: 'tom', path: '/edit-site', states: false }));
test('site-operators', captureOperatorScreen('/site-operators'));
test('new-site', captureScreen({ user: 'maya', path: '/new-site', states: false }));
