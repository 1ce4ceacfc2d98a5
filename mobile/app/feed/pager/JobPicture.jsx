import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Illustration from '../../../components/Illustration';
import RemoteImage from '../../../components/RemoteImage';
import NavyFade from './NavyFade';
import { useHeaderInset } from './useHeaderInset';

const HEADER_OVERLAP = 8;

/**
 * Fills a page's hero with the organization's photo, or else with the illustration.
 *
 * @param {{organization: import('../../../services/api/schema').OrganizationSummary | null, fadeHeight: number}} props
 */
export default function JobPicture({ organization, fadeHeight }) {
  const { width } = useWindowDimensions();
  const top = useHeaderInset() - HEADER_OVERLAP;

  if (organization?.photoUrl) {
    return (
      <View style={[StyleSheet.absoluteFill, { top }]}>
        <RemoteImage path={organization.photoUrl} style={StyleSheet.absoluteFill} />
        <NavyFade edge="top" fadeHeight={fadeHeight} />
      </View>
    );
  }

  // The offset crops the square of open water at the bottom, which leaves the yacht above the details.
  return <Illustration name="job" style={[styles.illustration, { width, bottom: -width }]} />;
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', aspectRatio: 390 / 761 },
});
