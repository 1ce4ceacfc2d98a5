import { readFile } from 'node:fs/promises';

import { createUser, expect, test } from '../support';
import { ACKNOWLEDGEMENT_LABEL, createSite } from '../support/sites';

test('check-in needs acknowledged rules, and the export contains its row', async ({ openApp }) => {
  const operator = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const site = await createSite(operator, { timeZone: 'Asia/Dubai' });
  await operator.api.post(`/sites/${site.id}/visitors`, {
    name: 'Élodie Garnier',
    company: 'Sails, "Rigging" & Søn',
  });
  const listOpenCheckIns = async () => (await operator.api.get(`/sites/${site.id}/open-check-ins`)).items;
  const page = await openApp(operator, '/visitors');
  await page.getByRole('button', { name: 'Check in Élodie Garnier' }).click();
  const submitButton = page.getByRole('button', { name: 'Check in Élodie', exact: true });

  await test.step('refuses the check-in without acknowledgement', async () => {
    await expect(page.getByText('Shoes off at the passerelle.')).toBeVisible();
    await submitButton.click();
    await expect(page.getByText('The visitor must accept the site rules before check-in.')).toBeVisible();
    expect(await listOpenCheckIns()).toEqual([]);
  });

  await test.step('accepts the check-in after acknowledgement', async () => {
    await page.getByRole('checkbox', { name: ACKNOWLEDGEMENT_LABEL }).click();
    await submitButton.click();
    await expect(page.getByRole('button', { name: 'On site now 1' })).toBeVisible();
  });

  await test.step('exports the row', async () => {
    await page.getByRole('button', { name: 'Site menu' }).click();
    await page.getByRole('button', { name: 'Visitor log' }).click();
    const downloadPromise = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Export CSV' }).click();
    const bytes = await readFile(await (await downloadPromise).path());

    const [{ inAt }] = await listOpenCheckIns();
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.subarray(3).toString('utf8')).toBe(
      'visitor,company,role,in,out\r\n' +
        `Élodie Garnier,"Sails, ""Rigging"" & Søn",Contractor,${inAt.slice(0, 19)}+04:00,\r\n`,
    );
  });
});
