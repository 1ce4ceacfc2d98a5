import { createStaff, createUser, expect, test } from '../support';
import { createStartedContract } from '../support/contracts';
import { uploadCredential } from '../support/credentials';
import { ACKNOWLEDGEMENT_LABEL, createSite } from '../support/sites';

test('hired crew go from a funded contract to an offline roll call', async ({ openApp }) => {
  const owner = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const operator = await createUser({ name: 'Sipho Maseko', role: 'bosun' });
  const crew = await createUser({ name: 'Maya Lindqvist' });
  const staff = await createStaff();
  const credential = await uploadCredential(crew, { type: 'stcw' });
  await staff.api.post(`/admin/credentials/${credential.id}/approval`, {
    version: 1,
    type: 'stcw',
    expiry: null,
  });
  const vessel = await owner.api.post('/organizations', { kind: 'vessel', name: 'M/Y Halcyon Reach' });
  const site = await createSite(owner, { organizationId: vessel.id });
  await owner.api.put(`/sites/${site.id}/operators/${operator.id}`);
  await createStartedContract(owner, crew, { organizationId: vessel.id });
  const ownerPage = await openApp(owner, '/on-site');
  await expect(ownerPage.getByText('Nobody is on site')).toBeVisible();

  await test.step('an operator checks the expected crew member in', async () => {
    const page = await openApp(operator, '/visitors');
    await page.getByRole('button', { name: 'Expected 1' }).click();
    await expect(page.getByText('STCW', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Check in expected crew member Maya Lindqvist' }).click();
    await page.getByRole('checkbox', { name: ACKNOWLEDGEMENT_LABEL }).click();
    await page.getByRole('button', { name: 'Check in Maya', exact: true }).click();
    await expect(page.getByRole('button', { name: 'On site now 1' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Expected/ })).toBeHidden();
  });

  await test.step("the owner's list updates without a refresh", async () => {
    await expect(ownerPage.getByRole('button', { name: 'Check out Maya Lindqvist' })).toBeVisible();
  });

  await test.step('the owner takes a roll call offline', async () => {
    await ownerPage.context().setOffline(true);
    await ownerPage.getByRole('button', { name: 'Start roll call' }).click();
    await expect(ownerPage.getByText('Anyone checked in since the last update isn’t listed.')).toBeVisible();
    await expect(ownerPage.getByText(/^List updated \d+ \w{3}, \d\d:\d\d$/)).toBeVisible();
    await expect(ownerPage.getByText('1 to find')).toBeVisible();
    await ownerPage.getByRole('checkbox', { name: 'Maya Lindqvist Crew' }).click();
    await expect(ownerPage.getByText('All accounted for')).toBeVisible();
  });
});
