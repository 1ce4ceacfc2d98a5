import { createUser, expect, test } from '../support';
import { createSubmittedContract } from '../support/contracts';

test('awards the referrer 200 XP when the referred user completes a first job', async ({ openApp }) => {
  const referrer = await createUser({ name: 'Maya Lindqvist' });
  const { referralCode } = await referrer.api.get('/me');
  const crew = await createUser({ name: 'Jonas Ekdahl', referralCode });
  const employer = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const contract = await createSubmittedContract(employer, crew);
  const referrerPage = await openApp(referrer, '/rewards');
  await expect(referrerPage.getByRole('heading', { name: '0 XP', exact: true })).toBeVisible();

  const employerPage = await openApp(employer, `/contract-detail?contractId=${contract.id}`);
  await employerPage.getByRole('button', { name: 'Confirm complete' }).click();
  await employerPage
    .getByRole('alertdialog')
    .getByRole('button', { name: /confirm|release/i })
    .click();

  await expect(referrerPage.getByRole('heading', { name: '200 XP', exact: true })).toBeVisible();
  await expect(referrerPage.getByText('1 joined · 1 completed a job')).toBeVisible();
});
