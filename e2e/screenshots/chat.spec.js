import { captureScreen, test } from '../support';
import { sendChatMessage } from '../support/chat';

function getChatPath(name) {
  return async ({ api }) => {
    const { items } = await api.get('/conversations/recipients', { params: { query: name } });
    return `/chat?userId=${items[0].id}`;
  };
}

async function queueMessageOffline(page) {
  await page.context().setOffline(true);
  await page.getByText('Messages will send when you reconnect.').waitFor();
  await sendChatMessage(page, 'Leaving the yard now. No signal in the shed, with you in 15.');
  await page.getByRole('button', { name: 'Offer', exact: true }).click();
}

test('conversations', captureScreen({ user: 'maya', path: '/messages' }));
test(
  'new-message',
  captureScreen({
    user: 'tom',
    path: '/messages',
    steps: (page) => page.getByRole('button', { name: 'New message' }).click(),
  }),
);
test('chat-offer', captureScreen({ user: 'maya', path: getChatPath('Tom Averill') }));
test('chat-offline', captureScreen({ user: 'maya', path: getChatPath('Sipho'), steps: queueMessageOffline }));
test('chat-completed', captureScreen({ user: 'maya', path: getChatPath('Dana'), states: false }));
test('chat-first', captureScreen({ user: 'ben', path: getChatPath('Dana'), states: false }));
test(
  'chat-menu',
  captureScreen({
    user: 'maya',
    path: getChatPath('Dana'),
    steps: (page) => page.getByRole('button', { name: 'More actions' }).click(),
  }),
);
