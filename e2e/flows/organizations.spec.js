import { createUser, expect, test } from '../support';

async function createOwnedVessel(name) {
  const owner = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  return { owner, vessel: await owner.api.post('/organizations', { kind: 'vessel', name }) };
}

test('an owner edits a vessel and adds a manager', async ({ openApp }) => {
  const { owner, vessel } = await createOwnedVessel('M/Y Halcyon');
  await createUser({ name: 'Noa Keller' });
  const page = await openApp(owner, `/organization?organizationId=${vessel.id}`);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Length (m)' }).fill('52');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('52 m motor yacht')).toBeVisible();

  await page.getByRole('button', { name: 'Add manager' }).click();
  await page.getByRole('searchbox').fill('noa');
  await page.getByRole('dialog').getByText('Noa Keller').click();
  await expect(page.getByRole('button', { name: 'Remove Noa Keller' })).toBeVisible();
});

test('a crew member finds a vessel and follows it', async ({ openApp }) => {
  await createOwnedVessel('S/Y Tern');
  const page = await openApp(await createUser(), '/network?tab=following');

  await page.getByRole('button', { name: 'Find vessels and companies' }).click();
  await page.getByRole('button', { name: 'Follow S/Y Tern' }).click();

  await expect(page.getByRole('button', { name: 'Following S/Y Tern' })).toBeVisible();
});
