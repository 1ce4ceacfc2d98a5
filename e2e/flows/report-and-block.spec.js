import { createStaff, createUser, expect, test } from '../support';
import { createJob } from '../support/jobs';

async function chooseMenuAction(page, name) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

function confirmAction(page, name) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('a reported job leads staff to suspend its author, who is signed out at once', async ({
  openApp,
  openAdmin,
}) => {
  const employer = await createUser({ name: 'Victor Sallow', role: 'crew_agency', mode: 'employer' });
  const job = await createJob(employer, { description: 'Send a deposit to apply.' });
  const employerPage = await openApp(employer, `/job-detail?jobId=${job.id}`);
  await expect(employerPage.getByText('Send a deposit to apply.')).toBeVisible();

  const crewPage = await openApp(await createUser(), `/job-detail?jobId=${job.id}`);
  await chooseMenuAction(crewPage, 'Report job');
  await crewPage.getByRole('radio', { name: 'Scam or fake job' }).click();
  await crewPage.getByRole('textbox', { name: 'Details' }).fill('He asked me for money.');
  await crewPage.getByRole('button', { name: 'Send report' }).click();
  await expect(crewPage.getByText('Report sent')).toBeVisible();

  const adminPage = await openAdmin(await createStaff(), '/reports');
  await expect(adminPage.getByText('Send a deposit to apply.')).toBeVisible();
  await expect(adminPage.getByText('He asked me for money.')).toBeVisible();
  await adminPage.getByRole('button', { name: 'Remove and suspend' }).click();
  await adminPage.getByLabel('Note for the log').fill('Advance-fee scam');
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Remove and suspend' }).click();

  await expect(adminPage.getByText('No open reports')).toBeVisible();
  await expect(employerPage.getByRole('button', { name: /send.*code/i })).toBeVisible();
});

test("a blocked user's jobs are hidden until the block is lifted", async ({ openApp }) => {
  const employer = await createUser({ name: 'Hugo Marchetti', role: 'captain', mode: 'employer' });
  const job = await createJob(employer, { title: 'Wash-down dayworker' });
  const page = await openApp(await createUser(), '/jobs');

  await page.getByText(job.title).click();
  await chooseMenuAction(page, 'Block Hugo Marchetti');
  await confirmAction(page, 'Block');
  await expect(page.getByText(job.title)).toHaveCount(0);

  await page.goto('/blocked-users');
  await expect(page.getByText('Hugo Marchetti')).toBeVisible();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await confirmAction(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Jobs' }).click();

  await expect(page.getByText(job.title)).toBeVisible();
});
