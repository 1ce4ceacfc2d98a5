import { addDays } from 'date-fns';
import { captureScreen, test } from '../support';

const STAFF = { admin: true, user: 'rosa' };

function captureDialog(view, buttonName, { fillDialog, beforeLoad } = {}) {
  async function openDialog(page) {
    await page.getByRole('button', { name: buttonName }).and(page.locator('[aria-haspopup]')).first().click();
    await fillDialog?.(page);
  }
  return captureScreen({ ...STAFF, path: `/payments?view=${view}`, steps: openDialog, beforeLoad });
}

function enterWrongAmount(page) {
  return page.getByLabel('Amount received').fill('1200');
}

// The seeded failure is older than the 24 hours for which its author cannot approve the retry.
function blockApproval(page) {
  return page.route('**/payments/outgoing?*', async (route) => {
    const json = await (await route.fetch()).json();
    json.items[0].previousAttempt.approvalBlockedUntil = addDays(new Date(), 1);
    await route.fulfill({ json });
  });
}

for (const view of ['expected', 'inReview', 'queued', 'exported', 'failed', 'paid']) {
  test(`admin-payments-${view}`, captureScreen({ ...STAFF, path: `/payments?view=${view}` }));
}
test('admin-payments-record', captureDialog('expected', 'Record transfer', { fillDialog: enterWrongAmount }));
test('admin-payments-unmatched', captureDialog('expected', 'Return unmatched'));
test('admin-payments-send-again', captureDialog('inReview', 'Send again'));
test(
  'admin-payments-send-again-blocked',
  captureDialog('inReview', 'Send again', { beforeLoad: blockApproval }),
);
test('admin-payments-already-paid', captureDialog('inReview', 'Already paid'));
test('admin-payments-export', captureDialog('queued', 'as CSV'));
test('admin-payments-correct-account', captureDialog('queued', 'Correct account'));
test('admin-payments-mark-paid', captureDialog('exported', 'Paid'));
test('admin-payments-mark-failed', captureDialog('exported', 'Failed'));
test('admin-payments-download-again', captureDialog('exported', 'Download its file again'));
test('admin-payments-came-back', captureDialog('paid', 'Came back'));
