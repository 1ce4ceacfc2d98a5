import { expect, runScheduler, test } from '../support';
import {
  createAcceptedContract,
  createParties,
  getContractPath,
  getStatePill,
  getTransactionRow,
} from '../support/contracts';

test('funding an accepted offer shows a succeeded hold and a funded contract', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const contract = await createAcceptedContract(employer, crew);
  const page = await openApp(employer, getContractPath(contract));
  const holdRow = getTransactionRow(page, 'Payment into escrow');

  await page.getByRole('button', { name: 'Fund escrow' }).click();
  await page.getByRole('button', { name: 'Pay €1,000.00' }).click();
  await expect(holdRow).toContainText('€1,000.00');
  await runScheduler();

  await expect(holdRow).toContainText('Succeeded');
  await expect(getStatePill(page)).toContainText('Funded');
});
