import { createStaff, createUser, expect, readSignInCode, registerStaff, test } from '../support';
import { createApiClient } from '../support/api';
import { uploadCredential } from '../support/credentials';

const CODES_PER_HOUR = 10;

async function signInAsStaff(page, email) {
  await page.getByLabel('Staff email').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(await readSignInCode(email));
  await page.keyboard.press('Enter');
}

async function exhaustCodeRequests(email) {
  const requestCode = () => createApiClient(null).post('/auth/codes', { channel: 'email', recipient: email });
  await Promise.allSettled(Array.from({ length: CODES_PER_HOUR }, requestCode));
  await expect(requestCode()).rejects.toThrow('rate_limited');
}

test('staff sign in with an emailed code', async ({ openAdmin }) => {
  const page = await openAdmin(null);

  await signInAsStaff(page, await registerStaff());

  await expect(page.getByRole('heading', { name: 'Credential queue' })).toBeVisible();
});

test('a known browser signs in after other clients exhaust the code requests', async ({ openAdmin }) => {
  const email = await registerStaff();
  const page = await openAdmin(null);
  await signInAsStaff(page, email);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Staff email').waitFor();
  await page.reload();
  await exhaustCodeRequests(email);

  await signInAsStaff(page, email);

  await expect(page.getByRole('heading', { name: 'Credential queue' })).toBeVisible();
});

test('an account without staff access sees no admin page', async ({ openAdmin }) => {
  const page = await openAdmin(await createUser(), '/users');

  await expect(page.getByRole('heading', { name: 'Staff only' })).toBeVisible();
});

test('an approval saves the corrected type and expiry', async ({ openAdmin }) => {
  const crew = await createUser();
  await uploadCredential(crew, { type: 'powerboat_2' });
  const page = await openAdmin(await createStaff(), '/credentials');

  await page.getByRole('button', { name: 'Correct type or expiry' }).click();
  await page.getByLabel('Type', { exact: true }).selectOption('Tender');
  await page.getByLabel('Expiry').fill('2062-04-15');
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
  expect((await crew.api.get('/credentials')).items).toMatchObject([
    { type: 'tender', expiry: '2062-04-15' },
  ]);
});

test('staff find a suspended member and lift the suspension', async ({ openAdmin }) => {
  const staff = await createStaff();
  const member = await createUser({ name: 'Éloïse Martin' });
  await staff.api.put(`/admin/users/${member.id}/suspension`, { suspended: true, note: 'Reported twice' });
  const page = await openAdmin(staff, '/users');

  await page.getByRole('searchbox').fill('eloise');
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(1);
  await page.getByRole('link', { name: 'Éloïse Martin' }).click();
  await page.getByRole('button', { name: 'Unsuspend' }).click();
  await page.keyboard.type('Mistaken identity');
  await page.getByRole('dialog').getByRole('button', { name: 'Unsuspend' }).click();

  await expect(page.getByRole('row', { name: /Lifted suspension.*Mistaken identity/ })).toBeVisible();
});

test('a double click on Approve decides one credential', async ({ openAdmin }) => {
  const crew = await createUser();
  await uploadCredential(crew, { type: 'stcw' });
  await uploadCredential(crew, { type: 'vhf' });
  const page = await openAdmin(await createStaff(), '/credentials');

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('figure', { name: 'VHF' }).waitFor();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.getByRole('button', { name: 'Cropped' }).click();
  await page.getByRole('button', { name: 'Reject with note' }).click();

  await expect(page.getByText('All caught up')).toBeVisible();
  expect((await crew.api.get('/credentials')).items).toMatchObject([
    { state: 'rejected' },
    { state: 'approved' },
  ]);
});

test('staff are told when a colleague decided the report first', async ({ openAdmin }) => {
  const [reporter, author, colleague] = [await createUser(), await createUser(), await createStaff()];
  await reporter.api.post('/reports', { targetType: 'profile', targetId: author.id, reason: 'scam' });
  const page = await openAdmin(await createStaff(), '/reports');
  await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
  await page.getByLabel('Note for the log').fill('Nothing found');
  const [report] = (await colleague.api.get('/admin/reports')).items;
  await colleague.api.post(`/admin/reports/${report.id}/resolution`, { action: 'dismiss', note: 'Checked' });

  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();

  await page.getByText('No open reports').waitFor();
  await expect(page.getByText('A colleague has already decided this report.')).toBeVisible();
});

test('a page that is requested offline opens when the connection returns', async ({ openAdmin }) => {
  const page = await openAdmin(await createStaff(), '/users');
  await page.getByRole('table', { name: 'Members' }).waitFor();
  await page.context().setOffline(true);

  await page.getByRole('link', { name: 'Disputes' }).click();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('No open disputes')).toBeVisible();
});
