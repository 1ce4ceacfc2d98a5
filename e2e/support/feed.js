import path from 'node:path';
import { expect } from '@playwright/test';
import { chooseFile } from './controls';

const PHOTO_PATH = path.resolve(__dirname, '../../server/dev/seed/photos/tern.jpg');

/** Adds a photo in the open New post screen. */
export async function addPostPhoto(page) {
  await chooseFile(page, 'Add a photo', PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
}

/** Scrolls the pager to the first item for which `isMatch` is true, and returns that page's locator. */
export async function scrollToFeedItem(page, user, isMatch) {
  const { items } = await user.api.get('/feed');
  const index = items.findIndex(isMatch);
  const pager = page.getByTestId('feed-pager');
  const indicator = pager.getByRole('img', { name: /^Page \d+ of/ });
  let currentPage = Number((await indicator.getAttribute('aria-label')).match(/\d+/)[0]);
  const { height } = await pager.boundingBox();

  await pager.hover();
  // One page a step, because the browser snaps only to pages that the list has rendered.
  while (currentPage !== index + 1) {
    const direction = Math.sign(index + 1 - currentPage);
    currentPage += direction;
    await page.mouse.wheel(0, direction * height);
    await expect(indicator).toHaveAccessibleName(new RegExp(`^Page ${currentPage} of`));
  }
  return pager.getByTestId(`feed-item-${items[index].id}`);
}
