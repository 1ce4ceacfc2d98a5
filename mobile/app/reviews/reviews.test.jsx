import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserSummary, renderScreen } from '../../test';
import ContractReviewCard from './ContractReviewCard';
import ReviewPromptScreen from './ReviewPromptScreen';

const POST_ROUTE = 'POST /contracts/contract-1/reviews';

function renderWithState(Component, state) {
  const reviews = {
    state,
    closesAt: '2027-03-15T16:00:00Z',
    title: 'Charter deckhand',
    startDate: '2027-02-24',
    endDate: '2027-02-28',
    subject: createUserSummary(),
    subjectIsCrew: false,
    ownReview: null,
    receivedReview: null,
  };
  return renderScreen(Component, {
    params: { contractId: 'contract-1' },
    routes: {
      'GET /contracts/contract-1/reviews': reviews,
      'DELETE /contracts/contract-1/review-prompt': {},
      [POST_ROUTE]: reviews,
    },
  });
}

function CardScreen({ route }) {
  return <ContractReviewCard contractId={route.params.contractId} />;
}

it('records that the prompt was shown', async () => {
  const { api } = await renderWithState(ReviewPromptScreen, 'open');

  await screen.findByText('How was working for Tom Harding?');

  expect(api.getRequests('DELETE /contracts/contract-1/review-prompt')).toHaveLength(1);
});

it('requires stars', async () => {
  await renderWithState(ReviewPromptScreen, 'open');

  fireEvent.press(await screen.findByText('Post review'));

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

it('posts a review of 500 code points', async () => {
  const { api, onGoBack } = await renderWithState(ReviewPromptScreen, 'open');
  const text = '🌊'.repeat(500);

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Your review'), text);
  fireEvent.press(screen.getByText('Post review'));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests(POST_ROUTE)[0].body).toEqual({ stars: 4, text });
});

it('shows the review button with its deadline while reviews are open', async () => {
  await renderWithState(CardScreen, 'open');

  expect(await screen.findByText(/You can review until 15 Mar/)).toBeOnTheScreen();
  expect(screen.getByText('Write a review')).toBeOnTheScreen();
});

it('replaces the review button after the deadline', async () => {
  await renderWithState(CardScreen, 'closed');

  expect(await screen.findByText('Reviews are closed')).toBeOnTheScreen();
  expect(screen.queryByText('Write a review')).toBeNull();
});
