import { createStaff, createUser, expect, getServerDate, resetServer, test } from '../support';
import {
  createAcceptedContract,
  createParties,
  createPayoutAccount,
  createStartedContract,
  fetchContract,
} from '../support/contracts';
import { uploadCredential } from '../support/credentials';

const MAX_TAB_COUNT = 30;

function hasFocus(control) {
  return control.evaluate((element) => element === document.activeElement);
}

/** Presses `key` until `control` has the focus, and checks that the focus is visible. */
async function moveFocus(control, key = 'Tab') {
  await expect(control).toBeEnabled();
  for (let count = 0; count < MAX_TAB_COUNT && !(await hasFocus(control)); count += 1) {
    await control.page().keyboard.press(key);
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline', /solid 2px/);
}

async function activateButton(scope, name, key) {
  const button = scope.getByRole('button', { name, exact: true });
  await moveFocus(button, key);
  await button.page().keyboard.press('Enter');
}

/** Types `values` into consecutive fields, starting with the focused one. */
async function typeFields(page, values) {
  for (const [index, value] of values.entries()) {
    if (index > 0) await page.keyboard.press('Tab');
    await page.keyboard.type(value);
  }
}

/** Presses Tab `count` times, and returns the name of each control that takes the focus. */
async function listTabStops(page, count) {
  const names = [];
  while (names.length < count) {
    await page.keyboard.press('Tab');
    // No element has the focus while it passes through the browser's own controls.
    const focusedNames = await page
      .locator(':focus')
      .evaluateAll((elements) =>
        elements.map((element) => element.ariaLabel ?? (element.labels?.[0] ?? element).textContent),
      );
    names.push(...focusedNames);
  }
  return names;
}

function getQueueRows(page, name) {
  return page.getByRole('list', { name }).getByRole('button');
}

async function openCredentialQueue(openAdmin) {
  const crew = await createUser();
  await uploadCredential(crew, { type: 'stcw' });
  await uploadCredential(crew, { type: 'vhf' });
  const page = await openAdmin(await createStaff(), '/credentials');
  await page.getByRole('figure', { name: 'STCW' }).waitFor();
  return { crew, page };
}

async function openSuspensionDialog(openAdmin) {
  const member = await createUser();
  const page = await openAdmin(await createStaff(), `/users/${member.id}`);
  await activateButton(page, 'Suspend');
  await expect(page.getByLabel('Note for the log')).toBeFocused();
  return page;
}

test.beforeEach(() => resetServer({ seed: false }));

test('a verifier clears the credential queue', async ({ openAdmin }) => {
  const { crew, page } = await openCredentialQueue(openAdmin);

  await page.keyboard.press('j');
  await page.getByRole('figure', { name: 'VHF' }).waitFor();
  await page.keyboard.press('Shift+A');
  await page.getByRole('figure', { name: 'STCW' }).waitFor();
  await page.keyboard.press('n');
  await page.keyboard.type('A corner is missing');
  await activateButton(page, 'Reject with note');

  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeFocused();
  expect((await crew.api.get('/credentials')).items).toMatchObject([
    { type: 'vhf', state: 'approved' },
    { type: 'stcw', state: 'rejected', reviewerNote: 'A corner is missing' },
  ]);
});

test('Tab leads from the selected row through the document to the decision', async ({ openAdmin }) => {
  const { page } = await openCredentialQueue(openAdmin);
  await moveFocus(getQueueRows(page, 'Credentials').first());

  expect(await listTabStops(page, 13)).toEqual([
    'STCW Basic Safety of Maya Lindqvist',
    'Zoom out',
    'Zoom in',
    'Rotate',
    'Full screen',
    expect.stringContaining('Maya Lindqvist'),
    'Correct type or expiry',
    'Note to holder',
    'Unreadable',
    'Cropped',
    'Name differs',
    'Reject with note',
    'Approve',
  ]);
});

test('an arrow key moves the focus with the selection', async ({ openAdmin }) => {
  const { page } = await openCredentialQueue(openAdmin);
  await moveFocus(getQueueRows(page, 'Credentials').first());

  await page.keyboard.press('ArrowDown');

  await expect(page.getByRole('figure', { name: 'VHF' })).toBeVisible();
  await expect(getQueueRows(page, 'Credentials').last()).toBeFocused();
});

test('a decision moves the focus to the next item', async ({ openAdmin }) => {
  const { page } = await openCredentialQueue(openAdmin);

  await activateButton(page, 'Approve');

  await expect(getQueueRows(page, 'Credentials').filter({ hasText: 'VHF' })).toBeFocused();
});

test('a verifier clears the dispute queue', async ({ openAdmin }) => {
  const { employer, crew } = await createParties();
  const contract = await createStartedContract(employer, crew);
  await employer.api.post(`/contracts/${contract.id}/dispute`, { statement: 'Maya never arrived.' });
  const page = await openAdmin(await createStaff(), '/disputes');

  await activateButton(page, 'Refund');
  await page.keyboard.type('No work was done.');
  await activateButton(page, 'Refund €1,000.00');

  await expect(page.getByRole('heading', { name: 'No open disputes' })).toBeFocused();
  expect((await fetchContract(employer, contract)).state).toBe('refunded');
});

test('a verifier clears the report queue', async ({ openAdmin }) => {
  const { employer, crew } = await createParties();
  await crew.api.post('/reports', { targetType: 'profile', targetId: employer.id, reason: 'scam' });
  const page = await openAdmin(await createStaff(), '/reports');

  await activateButton(page, 'Dismiss');
  await page.keyboard.type('Nothing found');
  await activateButton(page.getByRole('dialog'), 'Dismiss');

  await expect(page.getByRole('heading', { name: 'No open reports' })).toBeFocused();
});

test('a verifier clears the payment queues', async ({ openAdmin }) => {
  const { employer, crew } = await createParties();
  await createPayoutAccount(crew);
  // The development server sends GBP through the production bank-transfer provider.
  const dates = { startDate: await getServerDate(0), endDate: await getServerDate(4) };
  const contract = await createAcceptedContract(employer, crew, { currency: 'GBP', ...dates });
  await employer.api.post(`/contracts/${contract.id}/fund`);
  const page = await openAdmin(await createStaff(), '/payments');

  await activateButton(page, 'Record transfer');
  await typeFields(page, ['1000', 'GBP', 'FP-1042', 'Halcyon Reach Ltd', 'DE89370400440532013000']);
  await page.keyboard.press('Enter');
  await expect(page.locator(':focus')).toContainText('No transfers expected');
  await crew.api.post(`/contracts/${contract.id}/submit`);
  await employer.api.post(`/contracts/${contract.id}/confirm`);

  await activateButton(page, /^To export/, 'Shift+Tab');
  await activateButton(page, 'Export 1 as CSV');
  await activateButton(page, 'Download CSV');
  await expect(page.getByText('Nothing to export')).toBeVisible();

  await activateButton(page, 'At the bank 1', 'Shift+Tab');
  await activateButton(page.getByRole('table'), 'Paid');
  await page.keyboard.type('DB-2210');
  await page.keyboard.press('Enter');
  await expect(page.locator(':focus')).toContainText('Nothing at the bank');
});

test('a dialog keeps the focus among its controls', async ({ openAdmin }) => {
  const page = await openSuspensionDialog(openAdmin);
  await page.keyboard.type('Reported twice');

  expect(await listTabStops(page, 5)).toEqual(['Cancel', 'Suspend', 'Close', 'Note for the log', 'Cancel']);
});

test('Escape returns the focus to the button that opened the dialog', async ({ openAdmin }) => {
  const page = await openSuspensionDialog(openAdmin);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Suspend' })).toBeFocused();
});
