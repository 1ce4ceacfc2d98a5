import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, pressButton, renderScreen } from '../../test';
import { createPage } from '../../test/jobFactories';
import CommunityScreen from './CommunityScreen';
import EditCommunityScreen from './EditCommunityScreen';

const UPDATE_ROUTE = 'PUT /communities/community-1';
const COMMUNITY = {
  id: 'community-1',
  name: 'Galey',
  description: 'Menus',
  memberCount: 1,
  joined: true,
  createdByViewer: true,
  editable: true,
};

function renderCommunity(Screen, routes) {
  return renderScreen(Screen, {
    params: { communityId: 'community-1' },
    routes: {
      'GET /communities/community-1': COMMUNITY,
      'GET /communities/community-1/posts': createPage(),
      ...routes,
    },
  });
}

async function saveName(name) {
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  await pressButton('Save changes');
}

it("opens the editor from the creator's menu", async () => {
  const { onNavigate } = await renderCommunity(CommunityScreen);

  await pressButton('More actions');
  await pressButton('Edit community');

  expect(onNavigate).toHaveBeenCalledWith('EditCommunity', { communityId: 'community-1' });
});

it('offers no editor to another member', async () => {
  await renderCommunity(CommunityScreen, {
    'GET /communities/community-1': { ...COMMUNITY, createdByViewer: false, editable: false },
  });

  await pressButton('More actions');

  await screen.findByText('Leave community');
  expect(screen.queryByText('Edit community')).toBeNull();
});

it('saves the new name with the unchanged description', async () => {
  const { api, onNavigate } = await renderCommunity(EditCommunityScreen, { [UPDATE_ROUTE]: COMMUNITY });

  await saveName('Galley');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Galley', description: 'Menus' });
});

it('explains that another community has the name', async () => {
  await renderCommunity(EditCommunityScreen, {
    [UPDATE_ROUTE]: createErrorResponse('community_name_taken', { status: 409 }),
  });

  await saveName('Galley');

  expect(await screen.findByText('A community already has that name.')).toBeOnTheScreen();
});
