import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setChatDraft } from '../../stores/chatDrafts';
import { enqueueMessage } from '../../stores/outbox';
import { renderScreen } from '../../test';
import { createConversation, createMessage } from '../../test/chatFactories';
import { createOffer } from '../../test/contractFactories';
import ConversationsScreen from './ConversationsScreen';

const CONTRACT = { ...createOffer(), startDate: '2027-05-11', endDate: '2027-05-15', state: 'proposed' };

async function renderConversation(overrides) {
  const routes = { 'GET /conversations': { items: [createConversation(overrides)], nextCursor: null } };
  const result = await renderScreen(ConversationsScreen, { routes });
  await screen.findByText('Tom Harding');
  return result;
}

it.each([
  [{ senderId: 'user-maya' }, 'You: Message 1'],
  [{ kind: 'offer' }, 'Offer: €200 a day, 11–15 May'],
  [{ kind: 'system', systemCode: 'funded' }, 'Tom funded escrow'],
  [{ removed: true }, 'This message was removed by Fairlead staff.'],
])('previews a last message with %j as %j', async (overrides, expectedText) => {
  await renderConversation({ lastMessage: createMessage(1, overrides), contract: CONTRACT });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('previews a draft instead of the last message', async () => {
  await renderConversation();

  await act(async () => setChatDraft('user-tom', 'Do you need'));

  expect(screen.getByText('Draft: Do you need')).toBeOnTheScreen();
});

it('previews a queued message instead of the last message', async () => {
  await renderConversation();

  await act(async () => enqueueMessage({ recipientId: 'user-tom', body: 'On my way' }));

  expect(screen.getByText('Waiting to send: On my way')).toBeOnTheScreen();
});

it('names the reason of a cancelled contract', async () => {
  await renderConversation({ contract: { ...CONTRACT, state: 'cancelled', cancelReason: 'expired' } });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('requests the selected filter', async () => {
  const { api } = await renderConversation();

  fireEvent.press(screen.getByRole('radio', { name: 'Unread' }));

  await waitFor(() => expect(api.getRequests('GET /conversations').at(-1).params.filter).toBe('unread'));
});
