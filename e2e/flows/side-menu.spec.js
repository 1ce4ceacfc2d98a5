import { createUser, expect, test } from '../support';
import { emulatePhone, REGULAR_PHONE } from '../support/emulatePhone';

const HOME_BAR_Y = 810;
const EXPECTED_PATHS = {
  Jobs: '/jobs',
  Crew: '/crew',
  Messages: '/messages',
  Applications: '/my-applications',
  Contracts: '/contracts',
  Saved: '/saved',
  Wallet: '/wallet',
  Rewards: '/rewards',
  Network: '/network',
  Communities: '/communities',
  Visitors: '/visitors',
  'Check-in': '/check-in',
  Settings: '/settings',
  Feed: '/feed',
};

test('every link of the side menu opens its screen', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const menuButton = page.getByRole('button', { name: 'Open menu' });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  for (const [label, expectedPath] of Object.entries(EXPECTED_PATHS)) {
    await menuButton.click();
    await page.getByRole('link', { name: label }).click();

    await expect(page).toHaveURL((url) => url.pathname === expectedPath);
    await menuButton.or(backButton).waitFor();
    if (await backButton.isVisible()) await backButton.click();
  }
});

test('every link of the side menu is above the home bar without scrolling', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/', {
    beforeLoad: (newPage) => emulatePhone(newPage, REGULAR_PHONE),
  });

  await page.getByRole('button', { name: 'Open menu' }).click();

  const menu = page.getByRole('dialog', { name: 'Menu' });
  await menu.getByText('100 XP to level 2').waitFor();
  const { y, height } = await menu.getByRole('link').last().boundingBox();
  expect(y + height).toBeLessThanOrEqual(HOME_BAR_Y);
});
