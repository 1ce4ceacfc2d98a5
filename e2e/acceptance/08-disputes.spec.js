import { advanceClock, expect, runScheduler, test } from '../support';
import {
  createParties,
  createStartedContract,
  fetchContract,
  getContractPath,
  getStatePill,
} from '../support/contracts';

test('a dispute of work in progress blocks the release', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const contract = await createStartedContract(employer, crew);
  const page = await openApp(employer, getContractPath(contract));
  await expect(getStatePill(page)).toContainText('In progress');

  await page.getByRole('button', { name: 'Dispute' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Nobody came on the first day.');
  await page.getByRole('button', { name: 'Open dispute' }).click();

  await expect(getStatePill(page)).toContainText('Disputed');
  await expect(page.getByText('Frozen', { exact: true })).toBeVisible();
  await expect(employer.api.post(`/contracts/${contract.id}/confirm`)).rejects.toThrow(
    'contract_action_not_allowed',
  );

  await advanceClock({ days: 20 });
  await runScheduler();

  expect(await fetchContract(employer, contract)).toMatchObject({
    state: 'disputed',
    transactions: [{ kind: 'hold' }],
  });
});
