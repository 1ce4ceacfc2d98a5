import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import Button from '../../components/Button';
import { createErrorResponse, createNetworkFailure, pressButton, renderScreen } from '../../test';
import { createPost } from '../../test/feedFactories';
import { createPage } from '../../test/jobFactories';
import { COMMUNITY_POSTS_KEY } from './postCache';
import PostScreen from './PostScreen';

const SERVER_ERROR = createErrorResponse('membership_required', { status: 403 });

async function renderPostScreen(routes) {
  await renderScreen(PostScreen, {
    params: { postId: 'post-1' },
    routes: { 'GET /posts/post-1': createPost(), 'GET /posts/post-1/comments': createPage(), ...routes },
  });
  await screen.findByText('No comments yet');
}

it('counts a like before the server answers', async () => {
  await renderPostScreen({ 'PUT /posts/post-1/like': () => new Promise(() => {}) });

  await pressButton('2 likes');

  expect(await screen.findByRole('button', { name: 'Liked, 3 likes' })).toBeOnTheScreen();
});

it('reverts a like that the server refuses', async () => {
  await renderPostScreen({ 'PUT /posts/post-1/like': SERVER_ERROR });

  await pressButton('2 likes');

  await screen.findByText('Join this community first.');
  expect(screen.getByRole('button', { name: '2 likes' })).toBeOnTheScreen();
});

it('keeps the text of a comment that the server refuses', async () => {
  await renderPostScreen({ 'POST /posts/post-1/comments': SERVER_ERROR });

  await userEvent.paste(screen.getByLabelText('Add a comment'), 'Try the port clinic');
  await pressButton('Send comment');

  await screen.findByText('Join this community first.');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Try the port clinic');
});

function PostOpener(screenProps) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? <PostScreen {...screenProps} /> : <Button label="Open" onPress={() => setIsOpen(true)} />;
}

it("opens offline from a community's cached posts", async () => {
  const { adapters, queryClient } = await renderScreen(PostOpener, {
    params: { postId: 'post-1' },
    routes: {
      'GET /posts/post-1': createNetworkFailure(),
      'GET /posts/post-1/comments': createNetworkFailure(),
    },
  });
  queryClient.setQueryData([...COMMUNITY_POSTS_KEY, 'community-1'], { pages: [createPage(createPost())] });
  await act(async () => adapters.network.emitChange(false));

  await pressButton('Open');

  expect(await screen.findByText('Who does ENG1 medicals near Antibes?')).toBeOnTheScreen();
});
