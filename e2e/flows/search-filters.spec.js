import { createUser, expect, test } from '../support';
import { createJob } from '../support/jobs';

test('a search from another port is remembered after a restart', async ({ openApp }) => {
  const employer = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  await createJob(employer, { title: 'Palma deckhand', location: { portCode: 'palma' } });
  const page = await openApp(await createUser(), '/jobs');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('button', { name: /search from another port/ }).click();
  await page.getByRole('searchbox', { name: 'Search ports' }).fill('Palma');
  await page.getByRole('radio', { name: /^Palma/ }).click();
  await page.getByRole('button', { name: 'Show 1 job' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove Palma · 100 km' })).toBeVisible();
  await expect(page.getByText('Palma deckhand')).toBeVisible();
});
