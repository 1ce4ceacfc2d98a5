import { expect } from '@playwright/test';

/** Scrolls the pager to the first item for which `isMatch` is true, and returns that page's locator. */
export async function scrollToFeedItem(page, user, isMatch) {
  const { items } = await user.api.get('/feed');
  const index = items.findIndex(isMatch);
  const pager = page.getByTestId('feed-pager');
  const indicator = pager.getByRole('img', { name: /^Page \d+ of/ });
  const currentPage = Number((await indicator.getAttribute('aria-label')).match(/\d+/)[0]);
  const { height } = await pager.boundingBox();

  await pager.hover();
  await page.mouse.wheel(0, (index + 1 - currentPage) * height);
  await expect(indicator).toHaveAccessibleName(new RegExp(`^Page ${index + 1} of`));
  return pager.getByTestId(`feed-item-${items[index].id}`);
}
