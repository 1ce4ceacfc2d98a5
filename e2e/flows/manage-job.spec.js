import { createUser, expect, test } from '../support';
import { createJob, fillJobForm } from '../support/jobs';

const EMPLOYER = { name: 'Tom Averill', role: 'captain', mode: 'employer' };

test('an employer drafts a job with a new vessel, publishes it and closes it', async ({ openApp }) => {
  const page = await openApp(await createUser(EMPLOYER), '/post-job');
  await fillJobForm(page, { title: 'Relief chef', role: 'Chef', rate: '180' });
  await page.getByRole('button', { name: 'Vessel or company' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('M/Y Vesper Blue');
  await page.getByRole('switch', { name: 'Commercial vessel' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('Crew receive €180 a day. With the fee, you pay €200 a day.')).toBeVisible();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await page.getByRole('button', { name: 'Edit and publish' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('No drafts')).toBeVisible();

  await page.getByRole('tab', { name: 'Open' }).click();
  await page.getByRole('button', { name: 'Actions for Relief chef' }).click();
  await page.getByRole('button', { name: 'Close job' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Close job' }).click();
  await expect(page.getByText('No open jobs')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: /Relief chef.*M\/Y Vesper Blue.*Closed/ })).toBeVisible();
});

test('an employer saves a draft that has only a title, and publishes it after a restart', async ({
  openApp,
}) => {
  const page = await openApp(await createUser(EMPLOYER), '/post-job');
  await page.getByRole('textbox', { name: 'Job title' }).fill('Relief chef');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page).toHaveURL(/my-jobs/);
  await page.reload();

  await page.getByRole('button', { name: /Relief chef.*Unfinished/ }).click();
  await expect(page.getByRole('textbox', { name: 'Job title' })).toHaveValue('Relief chef');
  await fillJobForm(page, { title: 'Relief chef', role: 'Chef', rate: '180' });
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Relief chef' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No drafts')).toBeVisible();
});

test('crew apply, withdraw, apply again and learn that they were declined', async ({ openApp }) => {
  const employer = await createUser(EMPLOYER);
  const job = await createJob(employer);
  const crewPage = await openApp(await createUser(), `/job-detail?jobId=${job.id}`);
  await crewPage.getByRole('button', { name: 'Apply', exact: true }).click();
  await crewPage.getByRole('textbox', { name: 'Note' }).fill('Free all week.');
  await crewPage.getByRole('button', { name: 'Send application' }).click();

  await crewPage.getByRole('button', { name: 'Withdraw' }).click();
  await crewPage.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();
  await crewPage.getByRole('button', { name: 'Apply again' }).click();
  await crewPage.getByRole('button', { name: 'Send application' }).click();
  await expect(crewPage.getByText('Applied', { exact: true })).toBeVisible();

  const employerPage = await openApp(employer, '/my-jobs');
  await employerPage.getByRole('button', { name: /1 applicant/ }).click();
  await expect(employerPage.getByText('Free all week.')).toBeVisible();
  await employerPage.getByRole('button', { name: 'Decline' }).click();
  await employerPage.getByRole('alertdialog').getByRole('button', { name: 'Decline' }).click();

  await expect(crewPage.getByText('Not selected')).toBeVisible();
});
