import { captureScreen, test } from '../support';

const STAFF = { admin: true, user: 'rosa' };

for (const view of ['expected', 'queued', 'exported', 'failed', 'paid']) {
  test(`admin-payments-${view}`, captureScreen({ ...STAFF, path: `/payments?view=${view}` }));
}
test(
  'admin-payments-record',
  captureScreen({
    ...STAFF,
    path: '/payments',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Record transfer' }).first().click();
      await page.getByLabel('Amount received').fill('1200');
    },
  }),
);
test('admin-dashboard', captureScreen({ ...STAFF, path: '/dashboard' }));
