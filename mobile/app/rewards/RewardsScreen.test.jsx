import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test';
import { createBadge, createRewards } from '../../test/rewardsFactories';
import BadgesCard from './BadgesCard';
import BadgesScreen from './BadgesScreen';
import Celebrations from './Celebrations';
import RewardsScreen from './RewardsScreen';
import socketHandlers from './socketHandlers';
import StreakRecorder from './StreakRecorder';

const routes = { 'GET /me/rewards': createRewards(), 'POST /me/streak-days': null };

it('copies the referral code', async () => {
  const { adapters } = await renderScreen(RewardsScreen, { routes });

  fireEvent.press(await screen.findByText('Copy'));

  await screen.findByText('Referral code copied.');
  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('MAYA-7K2Q');
});

it('shares an invitation that contains the referral code', async () => {
  const { adapters } = await renderScreen(RewardsScreen, { routes });

  fireEvent.press(await screen.findByLabelText('Share referral code'));

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('MAYA-7K2Q')),
  );
});

it('shows the progress of a locked badge', async () => {
  const badges = [createBadge({ threshold: 20, progress: 7 })];

  await renderScreen(BadgesScreen, { routes: { 'GET /me/rewards': createRewards({ badges }) } });

  expect(await screen.findByText('7 of 20')).toBeOnTheScreen();
});

it("shows a profile's fifth badge only after See all", async () => {
  const badges = [1, 2, 3, 4, 5].map((number) =>
    createBadge({ code: `badge_${number}`, name: `Badge ${number}`, earnedAt: '2027-03-01T12:00:00Z' }),
  );
  await renderScreen(() => <BadgesCard userId="user-tom" />, {
    routes: { 'GET /users/user-tom/rewards': { xp: 500, level: 3, badges } },
  });
  const expandButton = await screen.findByText('See all 5');
  expect(screen.queryByText('Badge 5')).toBeNull();

  fireEvent.press(expandButton);

  expect(screen.getByText('Badge 5')).toBeOnTheScreen();
});

it('celebrates a badge that is earned while the app is open', async () => {
  const { api, queryClient, socketServer } = await renderScreen(Celebrations, { routes, socketHandlers });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  api.setRoutes({
    'GET /me/rewards': createRewards({ hasCelebrations: true }),
    'POST /me/celebrations/claim': { level: null, badges: [createBadge()] },
  });

  socketServer.emitToClient('rewards:update', {});

  expect(await screen.findByText('First job')).toBeOnTheScreen();
});

it('records the streak day again on returning to the foreground', async () => {
  const { api } = await renderScreen(StreakRecorder, { routes });

  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(api.getRequests('POST /me/streak-days')).toHaveLength(2));
});
