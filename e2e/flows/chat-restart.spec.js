import { createUser, expect, test } from '../support';
import { sendChatMessage } from '../support/chat';

test('keeps a queued message and a draft through a restart', async ({ openApp }) => {
  const maya = await createUser({ name: 'Maya Lindqvist' });
  const sipho = await createUser({ name: 'Sipho Maseko' });
  let isSocketReachable = false;
  const page = await openApp(maya, `/chat?userId=${sipho.id}`, {
    beforeLoad: (newPage) =>
      newPage.routeWebSocket(/socket\.io/, (socket) =>
        isSocketReachable ? socket.connectToServer() : socket.close(),
      ),
  });
  const input = page.getByRole('textbox', { name: 'Message' });
  await sendChatMessage(page, 'On my way.');
  await input.fill('Do you need');
  await expect(page.getByText('Queued')).toBeVisible();

  isSocketReachable = true;
  await page.reload();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(input).toHaveValue('Do you need');
});
