import { createStaff, createUser, expect, test } from '../support';
import { uploadCredential } from '../support/credentials';

test('a profile shows as verified once staff approve its ID', async ({ openApp, openAdmin }) => {
  const crew = await createUser({ name: 'Maya Lindqvist' });
  await uploadCredential(crew, { type: 'passport' });
  const profilePage = await openApp(crew, '/profile');
  const verifiedName = profilePage.getByRole('heading', { name: 'Maya Lindqvist, Verified' });
  await expect(profilePage.getByText('Maya Lindqvist').filter({ visible: true }).first()).toBeVisible();
  await expect(verifiedName).toBeHidden();

  const adminPage = await openAdmin(await createStaff(), '/credentials');
  await expect(
    adminPage.getByRole('figure', { name: 'Passport (ID) of Maya Lindqvist' }).getByRole('img'),
  ).toBeVisible();
  await adminPage.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(adminPage.getByText('All caught up')).toBeVisible();
  await expect(verifiedName).toBeVisible();
});
