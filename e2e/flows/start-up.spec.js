import { createUser, expect, test } from '../support';

const MAX_REQUEST_COUNT = 10;

async function openCachedFeed(openApp) {
  const user = await createUser();
  await user.api.post('/posts', { text: 'Back in Antibes' });
  const page = await openApp(user, '/feed');
  await expect(page.getByText('Back in Antibes')).toBeVisible();
  await page.waitForLoadState('networkidle');
  return page;
}

test('a cached screen renders before any request is answered', async ({ openApp }) => {
  const page = await openCachedFeed(openApp);
  await page.route('**/api/**', () => {});

  await page.reload();

  await expect(page.getByText('Back in Antibes')).toBeVisible();
});

test('a cold start sends few requests', async ({ openApp }) => {
  const page = await openCachedFeed(openApp);
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));

  await page.reload({ waitUntil: 'networkidle' });

  const apiPaths = paths.filter((path) => path.startsWith('/api/'));
  await page.waitForTimeout(8000); console.log(paths.filter((path) => path.startsWith('/api/')));
  expect(apiPaths).toContain('/api/feed');
  expect(apiPaths.length, apiPaths.join(', ')).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
});
