import { captureScreen, expect, test } from '../support';
import { sendChatMessage } from '../support/chat';
import {
  createAcceptedContract,
  createHiddenCrew,
  createHiddenEmployer,
  createOffer,
} from '../support/contracts';
import { createButtonSteps, pressButton } from '../support/controls';

function getChatPath(name) {
  return async ({ api }) => {
    const { items } = await api.get('/conversations/recipients', { params: { query: name } });
    return `/chat?userId=${items[0].id}`;
  };
}

/** Captures the chat of a new crew member with a new employer, after `prepareChat(employer, crew)`. */
function captureNewChat(prepareChat, steps) {
  async function createChat(crew) {
    const employer = await createHiddenEmployer();
    await prepareChat(employer, crew);
    return `/chat?userId=${employer.id}`;
  }
  return captureScreen({ user: createHiddenCrew, path: createChat, steps, states: false });
}

async function queueMessageOffline(page) {
  await page.context().setOffline(true);
  await page.getByText('Messages will send when you reconnect.').waitFor();
  await sendChatMessage(page, 'Leaving the yard now. No signal in the shed, with you in 15.');
  await pressButton(page, 'Offer');
}

async function sendRefusedMessage(page, { api }) {
  await api.put(`/blocks/${new URL(page.url()).searchParams.get('userId')}`);
  await sendChatMessage(page, 'Is the berth still free?');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
}

async function createDeclinedAndOwnOffers(employer, crew) {
  const contract = await createOffer(employer, crew);
  await crew.api.post(`/contracts/${contract.id}/decline`, { version: 1 });
  await createOffer(crew, employer, { authorRole: 'crew', rateMinor: 18000, employerCoversFee: true });
}

async function createChangedTerms(employer, crew) {
  const contract = await createOffer(crew, employer, {
    authorRole: 'crew',
    terms: 'Own cabin, all meals, and flights from Nice paid in advance. One day off in every six.',
  });
  await employer.api.post(`/contracts/${contract.id}/counter`, {
    ...contract.offers[0],
    rateUnit: 'fixed',
    rateMinor: 95000,
    employerCoversFee: true,
    terms: 'Shared cabin and all meals. Flights are refunded with the receipt.',
  });
}

async function createOverlappingOffer(employer, crew) {
  await createAcceptedContract(await createHiddenEmployer(), crew, { title: 'Refit deckhand' });
  await createOffer(employer, crew);
}

test('conversations', captureScreen({ user: 'maya', path: '/messages' }));
test(
  'conversations-no-offers',
  captureScreen({
    user: 'ben',
    path: '/messages',
    steps: (page) => page.getByRole('radio', { name: 'Offers' }).click(),
  }),
);
test(
  'new-message',
  captureScreen({ user: 'tom', path: '/messages', steps: createButtonSteps('New message') }),
);
test('chat-offer', captureScreen({ user: 'maya', path: getChatPath('Tom Averill') }));
test('chat-offline', captureScreen({ user: 'maya', path: getChatPath('Sipho'), steps: queueMessageOffline }));
test('chat-completed', captureScreen({ user: 'maya', path: getChatPath('Dana'), states: false }));
test('chat-first', captureScreen({ user: 'ben', path: getChatPath('Dana'), states: false }));
test(
  'chat-menu',
  captureScreen({ user: 'maya', path: getChatPath('Dana'), steps: createButtonSteps('More actions') }),
);
test(
  'chat-message-actions',
  captureScreen({
    user: 'maya',
    path: getChatPath('Sipho'),
    steps: (page) => page.getByRole('button', { name: 'See you at the fuel dock' }).click({ delay: 1000 }),
  }),
);
test(
  'chat-too-long',
  captureScreen({
    user: 'maya',
    path: getChatPath('Luca'),
    steps: (page) =>
      page.getByRole('textbox', { name: 'Message' }).fill('Here is the crew list. '.repeat(180)),
  }),
);
test('chat-not-sent', captureNewChat(createOffer, sendRefusedMessage));
test(
  'chat-closed',
  captureNewChat((employer, crew) => employer.api.put(`/blocks/${crew.id}`)),
);
test('chat-own-offer', captureNewChat(createDeclinedAndOwnOffers));
test('chat-changed-terms', captureNewChat(createChangedTerms));
test('chat-decline-dialog', captureNewChat(createOffer, createButtonSteps('Decline')));
test('chat-overlap-dialog', captureNewChat(createOverlappingOffer, createButtonSteps('Accept')));
test('chat-payout-dialog', captureNewChat(createOffer, createButtonSteps('Accept')));
