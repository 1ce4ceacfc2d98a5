import { readFile } from 'node:fs/promises';

import { createStaff, createUser, expect, getServerDate, runScheduler, test } from '../support';
import { createAcceptedContract } from '../support/contracts';
import { recordBankTransfer } from '../support/payments';

test('staff confirm a bank transfer and pay it out to the crew’s account', async ({ openApp, openAdmin }) => {
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  const crew = await createUser({ name: 'Maya Lindqvist' });
  // The development server sends GBP through the production bank-transfer provider.
  const contract = await createAcceptedContract(employer, crew, {
    currency: 'GBP',
    startDate: await getServerDate(0),
    endDate: await getServerDate(4),
  });
  await employer.api.post(`/contracts/${contract.id}/fund`);

  const adminPage = await openAdmin(await createStaff(), '/payments');
  await recordBankTransfer(adminPage, '£1,000.00');
  await expect(adminPage.getByText('No transfers expected')).toBeVisible();

  await crew.api.post(`/contracts/${contract.id}/submit`);
  await employer.api.post(`/contracts/${contract.id}/confirm`);
  const crewPage = await openApp(crew, '/wallet');
  await expect(crewPage.getByText('£900 is waiting for your bank details.')).toBeVisible();
  await crewPage.getByRole('button', { name: 'Payout account' }).click();
  await crewPage.getByRole('textbox', { name: 'IBAN' }).fill('FR1420041010050500013M02606');
  await crewPage.getByRole('button', { name: 'Save account' }).click();
  await expect(crewPage.getByText('£900 is on its way to your bank.')).toBeVisible();
  await runScheduler();

  await adminPage.getByRole('button', { name: 'To export' }).click();
  const downloadPromise = adminPage.waitForEvent('download');
  await adminPage.getByRole('button', { name: 'Export 1 as CSV' }).click();
  await adminPage.getByRole('button', { name: 'Download CSV' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toContain('Maya Lindqvist,FR1420041010050500013M02606,,,900.00,GBP');

  await adminPage.getByRole('button', { name: 'At the bank' }).click();
  await adminPage.getByRole('table').getByRole('button', { name: 'Paid' }).click();
  await adminPage.getByLabel('Transaction ID of the debit').fill('DB-2210');
  await adminPage.getByRole('button', { name: 'Mark paid' }).click();
  await expect(crewPage.getByText('+£900.00')).toBeVisible();
});
