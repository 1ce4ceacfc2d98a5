import { Image } from 'expo-image';

const SOURCES = {
  empty: require('../assets/art/empty.svg'),
  'empty-bottle': require('../assets/art/empty-bottle.svg'),
  'empty-chest': require('../assets/art/empty-chest.svg'),
  'empty-document': require('../assets/art/empty-document.svg'),
  'empty-lifebuoy': require('../assets/art/empty-lifebuoy.svg'),
  'empty-lighthouse': require('../assets/art/empty-lighthouse.svg'),
  'hero-day': require('../assets/art/hero-day.svg'),
  'hero-dusk': require('../assets/art/hero-dusk.svg'),
  'hero-navy-hull': require('../assets/art/hero-navy-hull.svg'),
  'hero-quay': require('../assets/art/hero-quay.svg'),
  'hero-sail': require('../assets/art/hero-sail.svg'),
  job: require('../assets/art/job.svg'),
  post: require('../assets/art/post.svg'),
  'thumb-day': require('../assets/art/thumb-day.svg'),
  'thumb-dusk': require('../assets/art/thumb-dusk.svg'),
  'thumb-navy-hull': require('../assets/art/thumb-navy-hull.svg'),
  'thumb-quay': require('../assets/art/thumb-quay.svg'),
  'thumb-sail': require('../assets/art/thumb-sail.svg'),
  welcome: require('../assets/art/welcome.svg'),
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
