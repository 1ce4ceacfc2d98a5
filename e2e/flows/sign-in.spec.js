import {
  createEmailAddress,
  createUser,
  expect,
  readSignInCode,
  signInThroughScreens,
  signInUser,
  test,
} from '../support';

test('a new user signs up with a referral code and fills in the profile', async ({ openApp }) => {
  const referrer = await createUser({ name: 'Sipho Maseko' });
  const email = createEmailAddress();
  const page = await openApp(null);
  await signInThroughScreens(page, email);

  await page.getByRole('textbox', { name: 'Display name' }).fill('Noa Keller');
  await page.getByRole('button', { name: 'More roles' }).click();
  await page.getByRole('searchbox', { name: 'Search roles' }).fill('boatswain');
  await page.getByRole('radio', { name: 'Bosun' }).click();
  await page.getByRole('searchbox', { name: 'Search ports' }).fill('gocek');
  await expect(page.getByRole('radio', { name: 'Göcek' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Referral code' }).fill('NOBODY-2222');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Agree and join' }).click();
  await expect(page.getByText('We don’t know that code.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Referral code' }).fill(referrer.referralCode.toLowerCase());
  await expect(page.getByText('Applied')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await page.getByRole('textbox', { name: 'Headline' }).fill('Bosun, sail and motor');
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('Bosun, sail and motor · Göcek')).toBeVisible();
  await expect(page.getByText('Level 1 · 0 XP')).toBeVisible();
});

test('the code screen returns after a restart, and the first code still works', async ({ openApp }) => {
  const { email } = await signInUser();
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill(`${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  const code = await readSignInCode(email);

  await page.reload();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);

  await expect(page.getByRole('heading', { name: 'Welcome aboard' })).toBeVisible();
});

test('a user signs in by phone after mistyping the code', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0033 6 39 98 12 34');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('+33639981234')).toBeVisible();
  const code = await readSignInCode('+33639981234');
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });

  await codeInput.pressSequentially(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await codeInput.pressSequentially(code);

  await expect(page.getByRole('heading', { name: 'Welcome aboard' })).toBeVisible();
});
