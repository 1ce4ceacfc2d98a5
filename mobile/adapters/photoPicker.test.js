import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import photoPicker from './photoPicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 250_000 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
// The mock has no permission functions, because the system picker must open without the photo permission.
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

/** Makes the picker return a HEIC photo of `dimensions`, and returns its manipulator context. */
function mockPickedPhoto(dimensions) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/encoded.${format}` });
  const context = {
    release: jest.fn(),
    renderAsync: async () => ({ ...dimensions, release: jest.fn(), saveAsync }),
    resize: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic' }],
  });
  return context;
}

it('re-encodes a HEIC photo as a JPEG form part', async () => {
  mockPickedPhoto({ width: 800, height: 600 });

  const { formPart } = await photoPicker.pickPhoto();

  expect(formPart).toEqual({ uri: 'file:///cache/encoded.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 2048 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2048 }]],
  [{ width: 2048, height: 1536 }, []],
])('resizes a photo of %j with %j', async (dimensions, expectedSizes) => {
  const context = mockPickedPhoto(dimensions);

  await photoPicker.pickPhoto();

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});
