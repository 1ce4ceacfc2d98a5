import { expect, getServerDate, test } from '../support';
import { createParties, createStartedContract, getContractPath } from '../support/contracts';
import { createJob } from '../support/jobs';

test('an employer disputes a no-show and posts the remaining days for a replacement', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const dates = { startDate: await getServerDate(0), endDate: await getServerDate(4) };
  const job = await createJob(employer, dates);
  const contract = await createStartedContract(employer, crew, { jobId: job.id });
  const page = await openApp(employer, getContractPath(contract));
  await expect(page.getByText(/No-show.*ask for your €1,000 back/)).toBeVisible();

  await page.getByRole('button', { name: 'Dispute' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Maya never came aboard.');
  await page.getByRole('button', { name: 'Open dispute' }).click();
  await page.getByRole('button', { name: 'Find a replacement' }).click();
  await page.getByRole('button', { name: 'Post the remaining days' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Your job is live.')).toBeVisible();
  const { items } = await employer.api.get('/me/jobs', { params: { state: 'open' } });
  expect(items).toMatchObject([{ title: job.title, positions: 1, ...dates }]);
});
