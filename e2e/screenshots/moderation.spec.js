import { captureScreen, test } from '../support';
import { pressButton } from '../support/controls';
import { createHiddenUser } from '../support/users';

async function getReportPath({ api }) {
  const { items } = await api.get('/blocks');
  return `/report?targetType=profile&targetId=${items[0].user.id}`;
}

async function sendReport(page) {
  await page.getByRole('radio', { name: 'Scam or fake job' }).click();
  await pressButton(page, 'Send report');
}

async function getProfilePath() {
  const { id } = await createHiddenUser({ name: 'Noa Keller' });
  return `/public-profile?userId=${id}`;
}

function openMenu(page) {
  return pressButton(page, 'More actions');
}

async function openBlockDialog(page) {
  await openMenu(page);
  await pressButton(page, /^Block/);
}

test('moderation-menu', captureScreen({ user: 'maya', path: getProfilePath, steps: openMenu }));
test('block-dialog', captureScreen({ user: 'maya', path: getProfilePath, steps: openBlockDialog }));
test('report', captureScreen({ user: 'maya', path: getReportPath, states: false }));
test('report-sent', captureScreen({ user: 'maya', path: getReportPath, steps: sendReport }));
test('blocked-users', captureScreen({ user: 'maya', path: '/blocked-users' }));
