import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './pickedFile';

/**
 * Opens the system photo picker, which needs no permission.
 *
 * @param {{isSquare?: boolean}} [options] `isSquare` lets the user crop the photo to a square.
 * @returns {Promise<import('.').PickedFile | null>} Null when the user cancels.
 */
async function pickPhoto({ isSquare = false } = {}) {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  });
  return result.canceled ? null : encodePhoto(result.assets[0].uri);
}

export default { pickPhoto };
