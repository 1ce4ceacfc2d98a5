import { captureScreen, test } from '../support';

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

function openSuspensionDialog(page) {
  return page.getByRole('button', { name: 'Remove and suspend' }).click();
}

test('admin-sign-in', captureScreen({ admin: true, user: null, path: '/' }));
test('admin-credentials', captureScreen({ ...STAFF, path: '/credentials' }));
test('admin-credential-correction', captureScreen({ ...STAFF, path: '/credentials', steps: openCorrection }));
test('admin-reports', captureScreen({ ...STAFF, path: '/reports' }));
test('admin-suspension', captureScreen({ ...STAFF, path: '/reports', steps: openSuspensionDialog }));
test('admin-members', captureScreen({ ...STAFF, path: '/users' }));
test('admin-member', captureScreen({ ...STAFF, path: getMemberPath }));
test('admin-decision-log', captureScreen({ ...STAFF, path: '/audit-log' }));
