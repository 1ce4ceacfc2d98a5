import { createUser, expect, test } from '../support';

test('a cached screen renders before any request is answered', async ({ openApp }) => {
  const user = await createUser();
  await user.api.post('/posts', { text: 'Back in Antibes' });
  const page = await openApp(user, '/feed');
  const post = page.getByText('Back in Antibes').first();
  await expect(post).toBeVisible();

  await page.route('**/api/**', () => {});
  await page.reload();

  await expect(post).toBeVisible();
});
