import { expect, runScheduler, test } from '../support';
import { createParties } from '../support/contracts';
import { createJob } from '../support/jobs';

test('a search without results becomes an alert that announces a match once', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const page = await openApp(crew, '/jobs');
  const alertSwitch = page.getByRole('switch', { name: 'Alert me to new matches' });

  async function openAlerts() {
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('link', { name: 'Saved' }).click();
    await page.getByRole('tab', { name: 'Alerts' }).click();
  }

  await test.step('the user saves the empty search', async () => {
    await page.getByRole('searchbox').fill('regatta');
    await expect(page.getByText('No jobs found')).toBeVisible();
    await alertSwitch.click();
    await expect(alertSwitch).toBeChecked();
  });

  await test.step('only the job that passes the filters is announced, once', async () => {
    await createJob(employer, { title: 'Regatta bowman' });
    await createJob(employer, { title: 'Regatta grinder', location: { portCode: 'palma' } });
    await createJob(employer, { title: 'Charter deckhand' });
    await runScheduler();
    await runScheduler();
    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await page.getByRole('button', { name: /^Job alert:/ }).click();
    await expect(page.getByRole('heading', { name: 'Regatta bowman' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL(/notifications/);
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('opening the alert restores its search', async () => {
    await page.getByRole('searchbox').fill('charter');
    await expect(alertSwitch).not.toBeChecked();
    await openAlerts();
    await page.getByRole('button', { name: /^“regatta”/ }).click();
    await expect(page.getByRole('searchbox')).toHaveValue('regatta');
    await expect(page.getByText('Regatta bowman')).toBeVisible();
    await expect(alertSwitch).toBeChecked();
  });

  await test.step('the user deletes the alert', async () => {
    await openAlerts();
    await page.getByRole('button', { name: /^Delete alert/ }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No job alerts')).toBeVisible();
  });
});
