import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, createPickedFile, renderScreen } from '../../test';
import UploadCredentialScreen from './UploadCredentialScreen';

it.each(['denied', 'blocked'])('opens the file picker when the camera is %s', async (camera) => {
  await renderScreen(UploadCredentialScreen, { permissions: { camera } });
  await fireEventAsync.press(screen.getByText('Take a photo'));
  expect(await screen.findByText('document.pdf')).toBeOnTheScreen();
});

it('opens the file picker when the photo library is unavailable', async () => {
  const { adapters } = await renderScreen(UploadCredentialScreen);
  adapters.photoPicker.pickPhoto.mockRejectedValue(new Error('the photo permission is denied'));
  await fireEventAsync.press(screen.getByText('Choose a photo'));
  expect(await screen.findByText('document.pdf')).toBeOnTheScreen();
});

it('unmounts the camera once the photo is taken', async () => {
  await renderScreen(UploadCredentialScreen);
  await fireEventAsync.press(screen.getByText('Take a photo'));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  expect(await screen.findByText('photo.jpg')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-view')).toBeNull();
});

it.each([
  [{ size: 10 * 1024 * 1024 + 1 }, 'That file is over 10 MB. Choose a smaller one.'],
  [{ size: 0 }, 'We can’t read that file. Use a PDF, JPG or PNG.'],
  [{ mimeType: 'image/heic' }, 'We can’t read that file. Use a PDF, JPG or PNG.'],
])('rejects the file %j as soon as it is picked', async (file, expectedMessage) => {
  const { adapters } = await renderScreen(UploadCredentialScreen);
  adapters.documentPicker.pickDocument.mockResolvedValue(createPickedFile(file));
  await fireEventAsync.press(screen.getByText('Choose a file'));
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('requires a document', async () => {
  await renderScreen(UploadCredentialScreen, { params: { type: 'stcw' } });
  await fireEventAsync.press(screen.getByText('Send for review'));
  expect(await screen.findByText('Add a photo or a PDF of the document.')).toBeOnTheScreen();
});

it('keeps the form when the server refuses the file', async () => {
  const refusal = createErrorResponse('unreadable_pdf', {
    status: 422,
    fields: { file: { code: 'unreadable_pdf' } },
  });
  await renderScreen(UploadCredentialScreen, {
    params: { type: 'stcw' },
    routes: { 'POST /credentials': refusal },
  });
  await fireEventAsync.press(screen.getByText('Choose a file'));
  await screen.findByText('document.pdf');

  await fireEventAsync.press(screen.getByText('Send for review'));

  expect(await screen.findByText(/PDF is damaged or has a password/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Document type: STCW')).toBeOnTheScreen();
});

it('shows the progress of an unfinished upload', async () => {
  function stallUpload({ onUploadProgress }) {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  }
  await renderScreen(UploadCredentialScreen, {
    params: { type: 'stcw' },
    routes: { 'POST /credentials': stallUpload },
  });
  await fireEventAsync.press(screen.getByText('Choose a file'));
  await screen.findByText('document.pdf');

  fireEvent.press(screen.getByText('Send for review'));

  expect(await screen.findByText(/40%/)).toBeOnTheScreen();
});
