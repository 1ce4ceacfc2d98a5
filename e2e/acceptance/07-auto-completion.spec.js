import { advanceClock, expect, runScheduler, test } from '../support';
import {
  createParties,
  createPayoutAccount,
  createSubmittedContract,
  getContractPath,
  getStatePill,
  getTransactionRow,
} from '../support/contracts';

async function fetchXp(user) {
  const { profile } = await user.api.get('/me');
  return profile.xp;
}

test('a contract completes 72 hours after submission, releasing 90% and 100 XP', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  await createPayoutAccount(crew);
  const contract = await createSubmittedContract(employer, crew);
  expect(await fetchXp(crew)).toBe(0);

  await advanceClock({ hours: 72 });
  await runScheduler();

  // Read before the app opens, which adds streak XP.
  expect(await fetchXp(crew)).toBe(100);
  const page = await openApp(crew, getContractPath(contract));
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(getStatePill(page)).toContainText('Completed');
  await expect(getTransactionRow(page, 'Payout to crew')).toContainText(/€900\.00\s*Succeeded/);
});
