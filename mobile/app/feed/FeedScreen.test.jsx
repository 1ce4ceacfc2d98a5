import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test';
import { createPost } from '../../test/feedFactories';
import FeedScreen from './FeedScreen';

/** Renders a feed of one photo post, and returns the photo after it has loaded with `size`. */
async function loadPhoto(size) {
  const items = [createPost({ photoUrl: '/api/posts/post-1/photo' })];
  await renderScreen(FeedScreen, { routes: { 'GET /feed': { items, nextCursor: null, hasSources: true } } });
  fireEvent(await screen.findByTestId('feed-pager'), 'layout', { nativeEvent: { layout: { height: 760 } } });
  fireEvent(await screen.findByLabelText(/^Photo by/), 'load', { nativeEvent: { source: size } });
  return screen.getByLabelText(/^Photo by/);
}

it('fills the page with a portrait photo', async () => {
  expect(await loadPhoto({ width: 1200, height: 1600 })).toHaveProp('contentFit', 'cover');
});

it('shows a wide photo whole', async () => {
  expect(await loadPhoto({ width: 1600, height: 800 })).toHaveProp('contentFit', 'contain');
});
