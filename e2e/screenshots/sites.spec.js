import { captureScreen, test } from '../support';
import { createButtonSteps } from '../support/controls';
import { ACKNOWLEDGEMENT_LABEL, createSite } from '../support/sites';
import { createHiddenUser } from '../support/users';

function captureOperatorScreen(path, steps) {
  return captureScreen({ user: 'tom', path, steps });
}

async function createEmptySiteOwner() {
  const owner = await createHiddenUser();
  await createSite(owner, { name: 'North gate' });
  return owner;
}

function captureEmptySite(path) {
  return captureScreen({ user: createEmptySiteOwner, path, states: false });
}

function createCheckInPath(visitorName) {
  return async ({ api }) => {
    const [site] = (await api.get('/sites')).items;
    if (!site) return '/check-in';
    const [visitor] = (await api.get(`/sites/${site.id}/visitors`, { params: { query: visitorName } })).items;
    return `/check-in?siteId=${site.id}&visitorId=${visitor.id}`;
  };
}

function createCheckboxStep(name) {
  return (page) => page.getByRole('checkbox', { name }).click();
}

async function searchOperators(page) {
  await page.getByRole('button', { name: 'Add operator' }).click();
  await page.getByRole('searchbox').fill('ma');
}

test('visitors', captureOperatorScreen('/visitors'));
test('visitors-new-site', captureEmptySite('/visitors'));
test(
  'visitors-search',
  captureOperatorScreen('/visitors', (page) => page.getByRole('searchbox').fill('mar')),
);
test('visitors-no-matches', captureOperatorScreen('/visitors', createCheckboxStep('Archived')));
test('visitors-filter', captureOperatorScreen('/visitors', createButtonSteps('Company')));
test('visitors-expected', captureOperatorScreen('/visitors', createButtonSteps(/^Expected \d/)));
test('visitors-menu', captureOperatorScreen('/visitors', createButtonSteps('Site menu')));
test('visitor-form', captureOperatorScreen('/visitors', createButtonSteps(/^Élodie Garnier/)));
test(
  'visitor-form-invalid',
  captureOperatorScreen('/visitors', createButtonSteps('Add visitor', 'Save visitor')),
);
test(
  'visitor-archive-dialog',
  captureOperatorScreen('/visitors', createButtonSteps(/^Élodie Garnier/, 'Archive')),
);
test(
  'check-in',
  captureOperatorScreen(createCheckInPath('Élodie'), createCheckboxStep(ACKNOWLEDGEMENT_LABEL)),
);
test('check-in-expired-document', captureOperatorScreen(createCheckInPath('Marek')));
test(
  'check-in-refused',
  captureOperatorScreen(createCheckInPath('Marek'), createButtonSteps('Check in Marek')),
);
test('check-in-site-picker', captureOperatorScreen('/check-in', createButtonSteps(/^Site/)));
test('check-in-open-visit', captureScreen({ user: 'tom', path: createCheckInPath('Nadia'), states: false }));
test('check-in-visitor-picker', captureOperatorScreen('/check-in', createButtonSteps('Visitor')));
test('on-site', captureOperatorScreen('/on-site'));
test('on-site-new-site', captureEmptySite('/on-site'));
test('roll-call', captureOperatorScreen('/roll-call'));
test('roll-call-progress', captureOperatorScreen('/roll-call', createCheckboxStep('Henrik Aalto')));
test('roll-call-dialog', captureOperatorScreen('/roll-call', createButtonSteps('Finish roll call')));
test('visitor-log', captureOperatorScreen('/visitor-log'));
test('visitor-log-entry', captureOperatorScreen('/visitor-log', createButtonSteps(/^Anaïs Roche/)));
test('visitor-log-new-site', captureEmptySite('/visitor-log'));
test('visitor-log-dates', captureOperatorScreen('/visitor-log', createButtonSteps('Dates')));
test('site-editor', captureScreen({ user: 'tom', path: '/edit-site', states: false }));
test(
  'site-editor-rule-menu',
  captureOperatorScreen('/edit-site', createButtonSteps('Move or remove rule 4')),
);
test('site-operators', captureOperatorScreen('/site-operators'));
test('site-operators-add', captureOperatorScreen('/site-operators', searchOperators));
test(
  'site-operators-dialog',
  captureOperatorScreen('/site-operators', createButtonSteps('Remove Sipho Maseko')),
);
test('new-site', captureScreen({ user: 'maya', path: '/new-site', states: false }));
