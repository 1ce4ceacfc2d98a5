import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import fileCache from './fileCache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({}));

it.each(['Camera', 'DocumentPicker', 'Exports'])('deletes the cache directory %s', async (name) => {
  const directory = new Directory(Paths.cache, name);
  directory.create();

  await fileCache.clearFiles();

  expect(directory.exists).toBe(false);
});

it('clears the downloaded images', async () => {
  await fileCache.clearFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
