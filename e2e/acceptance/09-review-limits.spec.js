import { createUser, expect, test } from '../support';
import { createCompletedContract } from '../support/contracts';

test('a review updates the employer’s rating, and a second one is refused', async ({ openApp }) => {
  const employer = await createUser({ name: 'Tom Hale', role: 'captain', mode: 'employer' });
  const crew = await createUser({ name: 'Maya Lindqvist' });
  const contract = await createCompletedContract(employer, crew);

  const page = await openApp(crew, `/contract-detail?contractId=${contract.id}`);
  await expect(page.getByText('How was working for Tom Hale?')).toBeVisible();
  const secondDevicePage = await openApp(crew, `/review-prompt?contractId=${contract.id}`);
  await secondDevicePage.getByRole('radio', { name: '1 star' }).click();

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('A fair captain and a happy boat.');
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write a review' })).toBeHidden();

  await secondDevicePage.getByRole('button', { name: 'Post review' }).click();
  await expect(secondDevicePage.getByText('You’ve already reviewed this job')).toBeVisible();

  const ratingPage = await openApp(crew, `/reviews?userId=${employer.id}`);
  await expect(ratingPage.getByText('4.0', { exact: true })).toBeVisible();
  await expect(ratingPage.getByText('1 review', { exact: true })).toBeVisible();
});
