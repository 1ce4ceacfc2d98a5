import { createStaff, expect, runScheduler, test } from '../support';
import {
  createParties,
  createPayoutAccount,
  createSubmittedContract,
  getContractPath,
  getStatePill,
  getTransactionRow,
} from '../support/contracts';

const REASON = 'Maya left a day early.';
const REPLY = 'The mate sent me home.';
const NOTE = 'The vessel ended the work, so the pay is due.';

test('staff read both statements and release the pay with a note', async ({ openApp, openAdmin }) => {
  const { employer, crew } = await createParties();
  await createPayoutAccount(crew);
  const contract = await createSubmittedContract(employer, crew);
  await employer.api.post(`/contracts/${contract.id}/dispute`, { statement: REASON });

  const crewPage = await openApp(crew, getContractPath(contract));
  await expect(crewPage.getByText(REASON)).toBeVisible();
  await crewPage.getByRole('button', { name: 'Give your side' }).click();
  await crewPage.getByRole('textbox', { name: 'What happened?' }).fill(REPLY);
  await crewPage.getByRole('button', { name: 'Send statement' }).click();
  await expect(crewPage.getByRole('heading', { name: 'Fairlead is reviewing the dispute' })).toBeVisible();

  const adminPage = await openAdmin(await createStaff(), '/disputes');
  await expect(adminPage.getByRole('article')).toContainText([REASON, REPLY]);
  await expect(adminPage.getByRole('list', { name: 'Chat' })).toContainText('Offer v1');
  await adminPage.getByRole('button', { name: 'Release' }).click();
  await adminPage.getByLabel('Note to both parties').fill(NOTE);
  await adminPage.getByRole('button', { name: 'Release €900.00' }).click();
  await expect(adminPage.getByText('No open disputes')).toBeVisible();
  await runScheduler();

  await crewPage.getByRole('button', { name: 'Not now' }).click();
  await expect(getStatePill(crewPage)).toContainText('Completed');
  await expect(crewPage.getByText(NOTE)).toBeVisible();
  await expect(getTransactionRow(crewPage, 'Payout to crew')).toContainText(/€900\.00\s*Succeeded/);
});
