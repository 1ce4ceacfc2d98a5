import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPickedFile, pressButton, renderScreen } from '../../../test';
import { createPage } from '../../../test/jobFactories';
import NewPostScreen from './NewPostScreen';

function renderComposer(routes) {
  return renderScreen(NewPostScreen, { routes: { 'GET /communities': createPage(), ...routes } });
}

async function reopenComposerWithPhoto() {
  const { adapters } = await renderComposer();
  adapters.photoPicker.pickPhoto.mockResolvedValue(createPickedFile());
  await pressButton('Add a photo');
  await screen.unmountAsync();
  await renderComposer();
}

it('requires text or a photo', async () => {
  await renderComposer();

  await pressButton('Post');

  expect(await screen.findByText('Write something or add a photo.')).toBeOnTheScreen();
});

it('shows progress while a photo without text uploads', async () => {
  const { adapters } = await renderComposer({ 'POST /photo-posts': () => new Promise(() => {}) });
  adapters.photoPicker.pickPhoto.mockResolvedValue(createPickedFile());

  await pressButton('Add a photo');
  await pressButton('Post');

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
});

it("restores a draft's photo", async () => {
  await reopenComposerWithPhoto();

  expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

it("removes a draft's photo whose file no longer exists", async () => {
  await reopenComposerWithPhoto();

  fireEvent(await screen.findByLabelText('Photo'), 'error', { nativeEvent: { error: 'ENOENT' } });

  await screen.findByText('Your draft’s photo is no longer on this phone. Add it again.');
  expect(screen.getByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});

it('sends nothing while offline', async () => {
  const { adapters, api } = await renderComposer();
  await userEvent.paste(screen.getByLabelText('Your post'), 'Back in Antibes');
  await act(async () => adapters.network.emitChange(false));

  await pressButton('Post');

  await screen.findByText('Posting needs a connection.');
  expect(api.getRequests('POST /posts')).toEqual([]);
});
