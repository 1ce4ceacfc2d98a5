import { expect, test } from '../support';
import { createParties } from '../support/contracts';
import { createApplication, createJob } from '../support/jobs';

test('a saved job is listed until it is removed', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const job = await createJob(employer);
  const jobPage = await openApp(crew, `/job-detail?jobId=${job.id}`);
  await jobPage.getByRole('button', { name: 'Save job' }).click();
  await expect(jobPage.getByText(/^Job saved/)).toBeVisible();

  const savedPage = await openApp(crew, '/saved');
  await expect(savedPage.getByText('Charter deckhand')).toBeVisible();
  await savedPage.getByRole('button', { name: 'Remove from saved' }).click();

  await expect(savedPage.getByText('No saved jobs')).toBeVisible();
});

test('a note on a shortlisted applicant shows on the profile', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const job = await createJob(employer);
  await createApplication(crew, job);
  const page = await openApp(employer, `/applicants?jobId=${job.id}`);

  await page.getByRole('button', { name: 'Shortlist Maya Lindqvist' }).click();
  await page.getByRole('textbox', { name: 'Private note' }).fill('Calm on the lines');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: /^Maya Lindqvist/ }).click();

  await expect(page.getByRole('button', { name: 'Calm on the lines' })).toBeVisible();
});
