import { createUser, expect, test } from '../support';
import { sendChatMessage } from '../support/chat';

/** Resolves to the vertical distance from the bottom of `upper` to the top of `lower`. */
async function measureGap(upper, lower) {
  const [upperBox, lowerBox] = await Promise.all([upper.boundingBox(), lower.boundingBox()]);
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test('keeps the newest message above a toast', async ({ openApp }) => {
  const sipho = await createUser({ name: 'Sipho Maseko' });
  const page = await openApp(await createUser(), `/chat?userId=${sipho.id}`);
  await sendChatMessage(page, 'On my way.');
  const messageStatus = page.getByText(/· Sent$/);
  await expect(messageStatus).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Messages will send when you reconnect.')).toBeVisible();

  await page.getByRole('button', { name: 'Offer', exact: true }).click();

  const toast = page.getByRole('status').filter({ hasText: 'Offers need a connection.' });
  await expect.poll(() => measureGap(messageStatus, toast)).toBeGreaterThan(0);
});
