import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** @returns {import('.').PickedFile} */
export function createPickedFile({ uri, name, mimeType }) {
  return { uri, name, mimeType, size: new File(uri).size, formPart: { uri, name, type: mimeType } };
}

/** Re-encodes a photo as an upright JPEG without EXIF data. The source may be HEIC. */
export async function encodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // Pickers report dimensions before EXIF rotation; the decoded image has the displayed ones.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds tens of megabytes of native memory until it is released.
  [context, original, image].forEach((sharedObject) => sharedObject.release());
  return createPickedFile({ uri: result.uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
}
