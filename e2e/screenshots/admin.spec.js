import { captureScreen, createEmailAddress, test } from '../support';

const STAFF = { admin: true, user: 'rosa' };

async function getMemberPath({ api }) {
  const { items } = await api.get('/admin/users', { params: { query: 'maya@example.com' } });
  return `/users/${items[0].id}`;
}

async function openCorrection(page) {
  await page.getByRole('list', { name: 'Credentials' }).getByRole('button').nth(1).click();
  await page.getByRole('button', { name: 'Rotate' }).click();
  await page.getByRole('button', { name: 'Correct type or expiry' }).click();
  await page.getByRole('button', { name: 'Reject with note' }).click();
}

async function submitShortCode(page) {
  await page.getByLabel('Staff email').fill(createEmailAddress());
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('12345');
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Captures `path` after a click on its first button named `name`. */
function captureAfterClick(path, name) {
  return captureScreen({
    ...STAFF,
    path,
    steps: (page) => page.getByRole('button', { name, exact: true }).first().click(),
  });
}

test('admin-sign-in', captureScreen({ admin: true, user: null, path: '/' }));
test('admin-sign-in-code', captureScreen({ admin: true, user: null, path: '/', steps: submitShortCode }));
test('admin-staff-only', captureScreen({ admin: true, user: 'maya', path: '/', states: false }));
test('admin-credentials', captureScreen({ ...STAFF, path: '/credentials' }));
test('admin-credential-correction', captureScreen({ ...STAFF, path: '/credentials', steps: openCorrection }));
test('admin-credentials-rejected', captureAfterClick('/credentials', 'Rejected'));
test('admin-disputes', captureScreen({ ...STAFF, path: '/disputes' }));
test('admin-dispute-release', captureAfterClick('/disputes', 'Release'));
test('admin-disputes-resolved', captureAfterClick('/disputes', 'Resolved'));
test('admin-reports', captureScreen({ ...STAFF, path: '/reports' }));
test('admin-reports-dismissed', captureAfterClick('/reports', 'Dismissed'));
test('admin-suspension', captureAfterClick('/reports', 'Remove and suspend'));
test('admin-dashboard', captureScreen({ ...STAFF, path: '/dashboard' }));
test('admin-members', captureScreen({ ...STAFF, path: '/users' }));
test('admin-member', captureScreen({ ...STAFF, path: getMemberPath }));
test('admin-member-suspension', captureAfterClick(getMemberPath, 'Suspend'));
test('admin-decision-log', captureScreen({ ...STAFF, path: '/audit-log' }));
