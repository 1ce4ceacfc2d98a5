import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Illustration from '../../../components/Illustration';
import RemoteImage from '../../../components/RemoteImage';
import HeaderScrim from './HeaderScrim';
import NavyFade from './NavyFade';

// A 3:2 photo keeps at least 80% of its width, however tall the hero is.
const MIN_PHOTO_ASPECT_RATIO = 1.2;

/**
 * Fills a page's hero, behind the header, with the organization's photo or else with the illustration.
 *
 * @param {{photoUrl?: string | null, fadeHeight: number}} props
 */
export default function JobBackground({ photoUrl, fadeHeight }) {
  const { width } = useWindowDimensions();
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {photoUrl ? (
        <View style={[styles.photo, { maxHeight: Math.floor(width / MIN_PHOTO_ASPECT_RATIO) }]}>
          <RemoteImage path={photoUrl} style={StyleSheet.absoluteFill} />
          <NavyFade edge="top" fadeHeight={fadeHeight * 2} />
        </View>
      ) : (
        // The offset crops the square of open water at the bottom, which leaves the yacht above the details.
        <Illustration name="job" style={[styles.illustration, { width, bottom: -width }]} />
      )}
      <HeaderScrim fadeHeight={fadeHeight * 2} />
      <NavyFade edge="bottom" fadeHeight={fadeHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { justifyContent: 'flex-end', overflow: 'hidden' },
  photo: { flex: 1 },
  illustration: { position: 'absolute', aspectRatio: 390 / 761 },
});
