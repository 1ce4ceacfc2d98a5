import { createUser, expect, test } from '../support';
import { ACKNOWLEDGEMENT_LABEL } from '../support/sites';

test('a new operator sets up a site, adds an operator and checks in a new visitor', async ({ openApp }) => {
  const owner = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  await createUser({ name: 'Sipho Maseko', role: 'bosun' });
  const page = await openApp(owner, '/visitors');
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();

  await test.step('sets up a site with ordered rules', async () => {
    await clickButton('Set up a site');
    await page.getByRole('textbox', { name: 'Site name' }).fill('North gate');
    await page.getByRole('textbox', { name: 'Rule 1' }).fill('Wear a hard hat.');
    await clickButton('Add a rule');
    await page.getByRole('textbox', { name: 'Rule 2' }).fill('No smoking.');
    await clickButton('Move or remove rule 2');
    await clickButton('Move up');
    await clickButton('Create site');
    await expect(page.getByRole('button', { name: 'On site now 0 North gate' })).toBeVisible();
  });

  await test.step('adds an operator', async () => {
    await clickButton('Site menu');
    await clickButton('Operators');
    await clickButton('Add operator');
    await page.getByRole('searchbox', { name: 'Name or role' }).fill('sipho');
    await clickButton('Add Sipho Maseko');
    await expect(page.getByRole('button', { name: 'Remove Sipho Maseko' })).toBeVisible();
    await clickButton('Back');
  });

  await test.step('adds a visitor without leaving Check-in', async () => {
    await clickButton('On site now 0 North gate');
    await clickButton('Check someone in');
    await expect(page.getByRole('listitem')).toHaveText([/No smoking/, /Wear a hard hat/]);
    await clickButton('Visitor');
    await clickButton('New visitor');
    await page.getByRole('textbox', { name: 'Full name' }).fill('Marek Sobol');
    await clickButton('Insurance');
    await clickButton('Save visitor');
    await page.getByRole('checkbox', { name: ACKNOWLEDGEMENT_LABEL }).click();
    await clickButton('Check in Marek');
    await expect(page.getByText('Marek Sobol is checked in.')).toBeVisible();
  });
});
