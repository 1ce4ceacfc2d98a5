import { createUser, expect, test } from '../support';
import { createOffer, createParties, getContractPath } from '../support/contracts';

test('counts offers on the bell, opens one, and marks the rest read', async ({ openApp }) => {
  const crew = await createUser({ name: 'Maya Lindqvist' });
  const employer = await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' });
  const page = await openApp(crew, '/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();

  await createOffer(employer, crew);
  await createOffer(employer, crew);

  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page
    .getByRole('button', { name: /Tom Averill sent you an offer/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('opening a contract marks its notification read', async ({ openApp }) => {
  const { employer, crew } = await createParties();
  const contract = await createOffer(employer, crew);
  const fetchUnreadCount = async () => (await crew.api.get('/me/unread-counts')).notifications;
  expect(await fetchUnreadCount()).toBe(1);

  await openApp(crew, getContractPath(contract));

  await expect.poll(fetchUnreadCount).toBe(0);
});
