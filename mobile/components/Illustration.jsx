import { Image } from 'expo-image';

const SOURCES = {
  empty: require('../assets/art/empty.svg'),
  job: require('../assets/art/job.svg'),
  post: require('../assets/art/post.svg'),
  vessel: require('../assets/art/vessel.svg'),
  welcome: require('../assets/art/welcome.svg'),
  'thumb-1': require('../assets/art/thumb-1.svg'),
  'thumb-2': require('../assets/art/thumb-2.svg'),
  'thumb-3': require('../assets/art/thumb-3.svg'),
  'thumb-4': require('../assets/art/thumb-4.svg'),
};

/**
 * Decorative art, sized by `style`. expo-image draws each SVG as one cached native view.
 *
 * @param {{name: keyof typeof SOURCES}} props Other props, such as `contentPosition`, go to expo-image.
 */
export default function Illustration({ name, ...imageProps }) {
  return (
    <Image
      source={SOURCES[name]}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      {...imageProps}
    />
  );
}
