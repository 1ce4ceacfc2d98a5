import { createUser, expect, test } from '../support';
import { pressButton } from '../support/controls';
import { ACKNOWLEDGEMENT_LABEL } from '../support/sites';

test('a new operator sets up a site, adds an operator and checks in a new visitor', async ({ openApp }) => {
  const owner = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  await createUser({ name: 'Sipho Maseko', role: 'bosun' });
  const page = await openApp(owner, '/visitors');

  await test.step('sets up a site with ordered rules', async () => {
    await pressButton(page, 'Set up a site');
    await page.getByRole('textbox', { name: 'Site name' }).fill('North gate');
    await page.getByRole('textbox', { name: 'Rule 1' }).fill('Wear a hard hat.');
    await pressButton(page, 'Add a rule');
    await page.getByRole('textbox', { name: 'Rule 2' }).fill('No smoking.');
    await pressButton(page, 'Move or remove rule 2');
    await pressButton(page, 'Move up');
    await pressButton(page, 'Create site');
    await expect(page.getByRole('button', { name: 'On site now 0 North gate' })).toBeVisible();
  });

  await test.step('adds an operator', async () => {
    await pressButton(page, 'Site menu');
    await pressButton(page, 'Operators');
    await pressButton(page, 'Add operator');
    await page.getByRole('searchbox', { name: 'Name or role' }).fill('sipho');
    await pressButton(page, 'Add Sipho Maseko');
    await expect(page.getByRole('button', { name: 'Remove Sipho Maseko' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('adds a visitor without leaving Check-in', async () => {
    await pressButton(page, 'On site now 0 North gate');
    await pressButton(page, 'Check someone in');
    await expect(page.getByRole('listitem')).toHaveText([/No smoking/, /Wear a hard hat/]);
    await pressButton(page, 'Visitor');
    await pressButton(page, 'New visitor');
    await page.getByRole('textbox', { name: 'Full name' }).fill('Marek Sobol');
    await pressButton(page, 'Insurance');
    await pressButton(page, 'Save visitor');
    await page.getByRole('checkbox', { name: ACKNOWLEDGEMENT_LABEL }).click();
    await pressButton(page, 'Check in Marek');
    await expect(page.getByText('Marek Sobol is checked in.')).toBeVisible();
  });
});
