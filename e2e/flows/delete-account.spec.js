import { readFile } from 'node:fs/promises';

import { createUser, expect, runScheduler, test } from '../support';
import { createFundedContract } from '../support/contracts';

test('deletion waits for escrow, and the other party keeps the contract', async ({ openApp }) => {
  const crew = await createUser({ name: 'Maya Lindqvist' });
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  const contract = await createFundedContract(employer, crew);
  const page = await openApp(crew, '/settings');
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });

  await test.step('a funded contract blocks deletion, with the reason', async () => {
    await deleteButton.click();
    await expect(page.getByText('1 contract still has money in escrow')).toBeVisible();
    await expect(deleteButton).toBeDisabled();
  });

  await test.step('after the refund, the account is deleted', async () => {
    await crew.api.post(`/contracts/${contract.id}/cancel`);
    await runScheduler();
    await page.reload();
    await deleteButton.click();
    await page.getByRole('button', { name: 'Delete for good' }).click();
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  });

  await test.step('the employer opens the contract without the name', async () => {
    const employerPage = await openApp(employer, `/contract-detail?contractId=${contract.id}`);
    await expect(employerPage.getByText('Former member').first()).toBeVisible();
    await expect(employerPage.getByText('Maya')).toHaveCount(0);
  });
});

test('Export my data hands over a ZIP file', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/settings');
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^fairlead-data-\d{4}-\d{2}-\d{2}\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*data\.json/s);
});
