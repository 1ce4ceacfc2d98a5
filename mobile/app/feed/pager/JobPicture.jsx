import { StyleSheet, useWindowDimensions } from 'react-native';

import Illustration from '../../../components/Illustration';
import RemoteImage from '../../../components/RemoteImage';

/**
 * Fills a page's hero with the organization's photo, or else with the illustration.
 *
 * @param {{organization: import('../../../services/api/schema').OrganizationSummary | null}} props
 */
export default function JobPicture({ organization }) {
  const { width } = useWindowDimensions();
  if (organization?.photoUrl)
    return <RemoteImage path={organization.photoUrl} style={StyleSheet.absoluteFill} />;

  // The offset crops the square of open water at the bottom, which leaves the yacht above the details.
  return <Illustration name="job" style={[styles.illustration, { width, bottom: -width }]} />;
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', aspectRatio: 390 / 761 },
});
