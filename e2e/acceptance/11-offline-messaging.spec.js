import { createUser, expect, test } from '../support';
import { sendChatMessage } from '../support/chat';

const MESSAGE = 'Leaving the yard now.';

test('queues a message in airplane mode and delivers it after reconnecting', async ({ openApp }) => {
  const maya = await createUser({ name: 'Maya Lindqvist' });
  const sipho = await createUser({ name: 'Sipho Maseko', role: 'bosun' });
  const senderPage = await openApp(maya, `/chat?userId=${sipho.id}`);
  const recipientPage = await openApp(sipho, '/messages');
  await expect(senderPage.getByRole('heading', { name: 'Say hello' })).toBeVisible();
  await senderPage.context().setOffline(true);
  await expect(senderPage.getByText('You’re offline').last()).toBeVisible();

  await sendChatMessage(senderPage, MESSAGE);

  await expect(senderPage.getByText('Queued')).toBeVisible();
  await expect(recipientPage.getByText('No messages yet')).toBeVisible();

  await senderPage.context().setOffline(false);

  await expect(senderPage.getByText(/· Sent$/)).toBeVisible();
  await recipientPage.getByRole('button', { name: /Maya Lindqvist.*1 unread/ }).click();
  await expect(recipientPage.getByRole('button', { name: MESSAGE, exact: true })).toHaveCount(1);
});
