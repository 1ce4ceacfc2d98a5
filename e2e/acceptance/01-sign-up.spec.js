import { createEmailAddress, createUser, expect, signInThroughScreens, test } from '../support';
import { createJob } from '../support/jobs';

test('a new user finishes onboarding with an empty feed and 0 XP', async ({ openApp }) => {
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  const community = await employer.api.post('/communities', { name: 'Riviera Deck Crew' });
  await employer.api.post('/posts', { text: 'Back in the water' });
  await employer.api.post('/posts', { text: 'Welcome aboard', communityId: community.id });
  await createJob(employer, { title: 'Relief deckhand' });
  const page = await openApp(null);

  await signInThroughScreens(page, createEmailAddress());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Noa Keller');
  await page.getByRole('radio', { name: 'Deckhand' }).click();
  await page.getByRole('searchbox', { name: 'Search ports' }).fill('antibes');
  await page.getByRole('radio', { name: 'Antibes' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Agree and join' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByRole('heading', { name: 'Follow crew or join a community.' })).toBeVisible();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(page.getByText('Relief deckhand')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Level 1 · 0 XP')).toBeVisible();
});
