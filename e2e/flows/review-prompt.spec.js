import { advanceClock, createUser, expect, runScheduler, test } from '../support';
import { createSubmittedContract } from '../support/contracts';

test('the review prompt opens once after an auto-completion while the app was closed', async ({
  openApp,
}) => {
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  await createSubmittedContract(employer, await createUser({ name: 'Maya Lindqvist' }));
  await advanceClock({ hours: 72 });
  await runScheduler();

  const page = await openApp(employer, '/');
  const question = page.getByText('How was working with Maya Lindqvist?');
  await expect(question).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(question).toBeHidden();
  await expect.poll(() => employer.api.get('/me/review-prompt')).toEqual({ contractId: null });
});
