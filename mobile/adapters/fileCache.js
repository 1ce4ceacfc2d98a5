import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { EXPORT_DIRECTORY_NAME } from './sharing';

/** The cache directories in which the Expo modules leave copies of the user's photos and documents. */
const USER_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  EXPORT_DIRECTORY_NAME,
];

async function clearFiles() {
  USER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .forEach((directory) => directory.delete());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export default { clearFiles };
