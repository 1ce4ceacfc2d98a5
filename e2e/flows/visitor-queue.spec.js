import { createUser, expect, test } from '../support';
import { createSite } from '../support/sites';

async function createSiteWithVisitor(operator, siteName, visitorName) {
  const site = await createSite(operator, { name: siteName, rules: [] });
  await operator.api.post(`/sites/${site.id}/visitors`, { name: visitorName });
  return site;
}

test('the search is empty after a check-in', async ({ openApp }) => {
  const operator = await createUser();
  await createSiteWithVisitor(operator, 'North gate', 'Marek Sobol');
  const page = await openApp(operator, '/visitors');
  await page.getByRole('searchbox').fill('marek');

  await page.getByRole('button', { name: 'Check in Marek Sobol' }).click();
  await page.getByRole('button', { name: 'Check in Marek', exact: true }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('the site that an operator switches to stays selected after a restart', async ({ openApp }) => {
  const operator = await createUser();
  const site = await createSiteWithVisitor(operator, 'North gate', 'Marek Sobol');
  await createSiteWithVisitor(operator, 'South gate', 'Éloïse Marin');
  const page = await openApp(operator, `/visitors?siteId=${site.id}`);
  await page.getByRole('button', { name: 'Site menu' }).click();
  await page.getByRole('button', { name: 'Switch or add a site' }).click();
  await page.getByRole('radio', { name: 'South gate' }).click();
  await expect(page.getByText('Éloïse Marin')).toBeVisible();

  await page.goto('/visitors');

  await expect(page.getByText('Éloïse Marin')).toBeVisible();
  await expect(page.getByText('Marek Sobol')).toBeHidden();
});
