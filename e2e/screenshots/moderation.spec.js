import { captureScreen, test } from '../support';

async function getReportPath({ api }) {
  const { items } = await api.get('/blocks');
  return `/report?targetType=profile&targetId=${items[0].user.id}`;
}

async function sendReport(page) {
  await page.getByRole('radio', { name: 'Scam or fake job' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

test('report', captureScreen({ user: 'maya', path: getReportPath, states: false }));
test('report-sent', captureScreen({ user: 'maya', path: getReportPath, steps: sendReport }));
test('blocked-users', captureScreen({ user: 'maya', path: '/blocked-users' }));
