import { Image } from 'expo-image';
import { useMemo } from 'react';

import { getImageSource } from '../services/api/client';

/**
 * An image that the API serves to the signed-in user.
 *
 * @param {object} props Other props, such as `cachePolicy`, go to expo-image.
 * @param {string} props.path A relative path from an API response.
 * @param {string} [props.label] The accessibility label. Without one, the image is decorative.
 */
export default function RemoteImage({ path, label = '', ...imageProps }) {
  const source = useMemo(() => getImageSource(path), [path]);
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      {...imageProps}
    />
  );
}
