import { createUser, expect, getServerDate, test } from '../support';
import { chooseFile } from '../support/controls';
import { uploadCredential } from '../support/credentials';

test('completing the profile earns XP, and an employer sees the result', async ({ openApp }) => {
  const maya = await createUser();
  const page = await openApp(maya, '/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByRole('textbox', { name: 'Headline' }).fill('Tender driver');
  await chooseFile(page, 'Add a photo');
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Years of experience' }).fill('3');
  await page.getByRole('button', { name: 'Add to Licenses' }).click();
  await page.getByRole('searchbox', { name: 'Search licenses' }).fill('pb2');
  await page.getByRole('checkbox', { name: 'Powerboat 2' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Three Med seasons.');
  await page.getByRole('button', { name: 'Current port' }).click();
  await page.getByRole('radio', { name: 'Palma' }).click();
  await page.getByRole('button', { name: 'Add a vessel' }).click();
  await page.getByRole('textbox', { name: 'Vessel name' }).fill('M/Y Solvind');
  await page.getByRole('textbox', { name: 'First year' }).fill('2022');
  await page.getByRole('textbox', { name: 'Last year' }).fill('2023');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Level 1 · 50 XP')).toBeVisible();

  const tom = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const employerPage = await openApp(tom, `/public-profile?userId=${maya.id}`);
  await expect(employerPage.getByText('Tender driver · Palma')).toBeVisible();
  await expect(employerPage.getByText('Self-declared, not checked by Fairlead')).toBeVisible();
  await expect(employerPage.getByText('Powerboat 2')).toBeVisible();
  await expect(employerPage.getByText('Deckhand · 2022–2023')).toBeVisible();
});

test('unsaved details survive a restart until they are discarded', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/edit-profile');
  const bioInput = page.getByRole('textbox', { name: 'Bio' });
  await bioInput.fill('Three Med seasons.');

  await page.reload();
  await expect(bioInput).toHaveValue('Three Med seasons.');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await expect(bioInput).toHaveValue('');
});

test('a photographed passport is sent for review with its expiry', async ({ openApp }) => {
  const maya = await createUser();
  const [year, month] = (await getServerDate()).split('-');
  const expiryYear = String(Number(year) + 10);
  const page = await openApp(maya, '/edit-profile?tab=credentials');

  await page.getByRole('button', { name: 'Add credential' }).click();
  await page.getByRole('button', { name: 'Document type' }).click();
  await page.getByRole('radio', { name: 'Passport' }).click();
  await page.getByRole('button', { name: 'Expiry date' }).click();
  await page.getByRole('button', { name: /choose a year/ }).click();
  await page.getByRole('radio', { name: expiryYear }).click();
  await page.getByRole('button', { name: /day 15 / }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByRole('button', { name: /^Passport.*Pending$/ })).toBeVisible();
  const { items } = await maya.api.get('/credentials');
  expect(items).toMatchObject([{ type: 'passport', expiry: `${expiryYear}-${month}-15` }]);
});

test('a credential is replaced and then deleted', async ({ openApp }) => {
  const maya = await createUser();
  await uploadCredential(maya, { type: 'stcw' });
  const page = await openApp(maya, '/edit-profile?tab=credentials');

  await page.getByRole('button', { name: /^STCW/ }).click();
  await page.getByRole('button', { name: 'Upload again' }).click();
  await page.getByRole('button', { name: 'Document type: STCW' }).click();
  await page.getByRole('radio', { name: 'ENG1' }).click();
  await chooseFile(page, /^Choose a file/);
  await page.getByRole('button', { name: 'Send for review' }).click();

  await page.getByRole('button', { name: /^ENG1/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Get verified' })).toBeVisible();
});

test('two taps on the calendar save a range of free dates', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/edit-profile?tab=availability');

  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('button', { name: /day 12 / }).click();
  await page.getByRole('button', { name: /day 10 / }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('button', { name: /^Availability Free 10–12 / })).toBeVisible();
});
