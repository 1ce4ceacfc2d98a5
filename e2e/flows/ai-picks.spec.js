import { createUser, expect, getServerDate, resetServer, test } from '../support';
import { createJob } from '../support/jobs';

const CANNES = { portCode: 'cannes' };

function createEmployer() {
  return createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
}

async function setAvailableDays(crew, firstDay, lastDay) {
  const range = { start: await getServerDate(firstDay), end: await getServerDate(lastDay) };
  await crew.api.put('/me/availability', { ranges: [range] });
}

test.beforeEach(() => resetServer());

test('AI picks reorder the filtered jobs and give the reasons', async ({ openApp }) => {
  const employer = await createEmployer();
  const crew = await createUser();
  await setAvailableDays(crew, 0, 10);
  const laterDates = { startDate: await getServerDate(30), endDate: await getServerDate(34) };
  await createJob(employer, { title: 'Deckhand next month', ...laterDates });
  await createJob(employer, { title: 'Deckhand this week', location: CANNES });
  await createJob(employer, { title: 'Deckhand outside the radius', location: { portCode: 'palma' } });
  const page = await openApp(crew, '/jobs');
  const cards = page.getByRole('button', { name: /per day/ });
  await expect(cards).toHaveText([/next month/, /this week/]);

  await page.getByRole('tab', { name: 'AI picks' }).click();

  await expect(cards).toHaveText([
    /this week.*Your role.*Free those dates.*Near you/,
    /next month.*Your role.*Home port/,
  ]);
});

test('an employer opens the picks of one job and switches to another', async ({ openApp }) => {
  const employer = await createEmployer();
  await createUser({ name: 'Luca Ferrante', role: 'chef' });
  await setAvailableDays(await createUser({ name: 'Maya Lindqvist', homePort: CANNES }), 0, 10);
  const deckJob = await createJob(employer);
  await createJob(employer, { title: 'Relief chef', roleTags: ['chef'] });
  const page = await openApp(employer, `/job-detail?jobId=${deckJob.id}`);
  const cards = page.getByRole('button', { name: /Level 1/ });

  await page.getByRole('button', { name: /AI picks for this job/ }).click();
  await expect(cards).toHaveText([/Maya.*Does this role.*Free those dates.*Near the job/, /Luca/]);
  await page.getByRole('button', { name: /Picks for Charter deckhand/ }).click();
  await page.getByRole('radio', { name: 'Relief chef' }).click();

  await expect(cards).toHaveText([/Luca.*Does this role.*Based in port/, /Maya/]);
});
