import { createUser, expect, test } from '../support';
import { createJob, fillJobForm } from '../support/jobs';

test('a posted job is found by its license tag, and not from outside the radius', async ({ openApp }) => {
  const employer = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const nearbyCrew = await createUser({ homePort: { portCode: 'cannes' } });
  const distantCrew = await createUser({ name: 'Marta Ribas', homePort: { portCode: 'palma' } });
  await createJob(employer, { title: 'Wash-down dayworker' });

  await test.step('the employer posts a temporary job that requires Tender', async () => {
    const page = await openApp(employer, '/jobs');
    await page.getByRole('button', { name: 'Post a job' }).click();
    await fillJobForm(page, {
      title: 'Guest shuttle driver',
      role: 'Tender driver',
      license: 'Tender',
      rate: '250',
    });
    await expect(page.getByText('Crew receive €225 a day after the 10% fee.')).toBeVisible();
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByRole('heading', { name: 'Guest shuttle driver' })).toBeVisible();
  });

  await test.step('crew who filter by Tender see only that job', async () => {
    const page = await openApp(nearbyCrew, '/jobs');
    await expect(page.getByText('Wash-down dayworker')).toBeVisible();
    await page.getByRole('button', { name: /^Filters/ }).click();
    await page.getByRole('checkbox', { name: 'Tender', exact: true }).click();
    await page.getByRole('button', { name: 'Show 1 job' }).click();
    await expect(page.getByText('Wash-down dayworker')).toBeHidden();
    await expect(page.getByText('Guest shuttle driver')).toBeVisible();
  });

  await test.step('crew outside the radius see it only after searching everywhere', async () => {
    const page = await openApp(distantCrew, '/jobs');
    await expect(page.getByText('No jobs found')).toBeVisible();
    await expect(page.getByText('Guest shuttle driver')).toBeHidden();
    await page.getByRole('button', { name: 'Search everywhere' }).click();
    await expect(page.getByText('Guest shuttle driver')).toBeVisible();
  });
});
