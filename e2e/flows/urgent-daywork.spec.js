import { createUser, expect, getServerDate, test } from '../support';
import { createParties, getStatePill } from '../support/contracts';
import { pressButton } from '../support/controls';
import { createUrgentJob } from '../support/daywork';
import { createJob } from '../support/jobs';

const MAX_PUBLISH_TAP_COUNT = 5;
const ANSWER_LABEL = 'I’m available';

/** Starts counting the taps that `page` receives, and returns a function that reads the count. */
async function countTaps(page) {
  const counter = await page.locator('body').evaluateHandle((body) => {
    const state = { tapCount: 0 };
    body.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

/** The first heartbeat follows the socket connection, so an online user receives events. */
function waitUntilOnline(viewer, user) {
  const listOnlineIds = async () =>
    (await viewer.api.get('/search/crew', { params: { online: true } })).items.map(({ id }) => id);
  return expect.poll(listOnlineIds).toContain(user.id);
}

test('a captain who is a hand short books and funds a deckhand for today', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const otherCrew = await createUser({ name: 'Jonas Ekdahl' });
  await createJob(employer, { rateMinor: 18000 });
  const employerPage = await openApp(employer, '/jobs');
  const crewPage = await openApp(crew, '/messages');
  await waitUntilOnline(employer, crew);

  await test.step('the employer publishes the prefilled job in at most five taps', async () => {
    const getTapCount = await countTaps(employerPage);
    await employerPage.getByRole('button', { name: 'Need crew now' }).click();
    await expect(employerPage.getByText('Crew ready 2')).toBeVisible();
    await employerPage.getByRole('radio', { name: 'Today' }).click();
    await employerPage.getByRole('button', { name: 'Notify crew now' }).click();
    await expect(employerPage.getByText(/^2\s*notified$/)).toBeVisible();
    expect(await getTapCount()).toBeGreaterThan(0);
    expect(await getTapCount()).toBeLessThanOrEqual(MAX_PUBLISH_TAP_COUNT);
  });

  await test.step('one tap on the banner answers, and the answer appears live', async () => {
    const banner = crewPage.getByRole('alert').filter({ hasText: 'Urgent: Deckhand for the day' });
    await banner.getByRole('button', { name: ANSWER_LABEL }).click();
    await expect(employerPage.getByText('Maya Lindqvist')).toBeVisible();
  });

  const otherCrewPage = await test.step('a user who was offline answers from the inbox', async () => {
    const page = await openApp(otherCrew, '/notifications');
    await page.getByRole('button', { name: ANSWER_LABEL }).click();
    await expect(employerPage.getByText('Jonas Ekdahl')).toBeVisible();
    return page;
  });

  await test.step('one tap sends the offer, which the crew member accepts', async () => {
    await employerPage.getByRole('button', { name: 'Offer €180' }).first().click();
    await crewPage.getByRole('button', { name: /^Notifications/ }).click();
    await crewPage.getByRole('button', { name: /sent you an offer/ }).click();
    await crewPage.getByRole('button', { name: 'Accept', exact: true }).click();
  });

  await test.step('the other responder is told that the job has filled', async () => {
    await expect(otherCrewPage.getByText('Position filled')).toBeVisible();
  });

  await test.step('the employer funds the contract, which starts at once', async () => {
    await pressButton(employerPage, 'Review and fund');
    await pressButton(employerPage, 'Pay €180.00');
    await expect(getStatePill(employerPage)).toContainText('In progress');
    const { items } = await employer.api.get('/contracts');
    expect(items).toMatchObject([{ state: 'in_progress', startDate: await getServerDate() }]);
  });
});

test('a first-time employer publishes without typing', async ({ openApp }) => {
  const homePort = { portCode: 'fort_lauderdale' };
  const employer = await createUser({ name: 'Dana Whitfield', role: 'captain', mode: 'employer', homePort });
  const page = await openApp(employer, '/urgent-daywork');

  await page.getByRole('radio', { name: 'Steward/ess' }).click();
  await page.getByRole('button', { name: 'Notify crew now' }).click();

  await expect(page.getByText('Nobody nearby matched')).toBeVisible();
  const { items } = await employer.api.get('/me/jobs');
  expect(items).toMatchObject([{ title: 'Steward/ess for the day', rateMinor: 17500, currency: 'USD' }]);
});

test('a user answers from search and sees when the answer is viewed', async ({ openApp }) => {
  const palma = { portCode: 'palma' };
  const employer = await createUser({ name: 'Hugo Marchetti', role: 'captain', mode: 'employer' });
  const { jobId } = await createUrgentJob(employer, { location: palma });
  const page = await openApp(await createUser({ homePort: palma }), '/jobs');
  await expect(page.getByText('Urgent', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Deckhand for the day' }).click();
  await page.getByRole('button', { name: ANSWER_LABEL }).click();
  await expect(page.getByText('Applied', { exact: true })).toBeVisible();

  await openApp(employer, `/urgent-responses?jobId=${jobId}`);

  await expect(page.getByText(/^Seen \d+ \w+, \d\d:\d\d$/)).toBeVisible();
});
