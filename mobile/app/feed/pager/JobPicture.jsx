import { useWindowDimensions } from 'react-native';

import Illustration from '../../../components/Illustration';
import RemoteImage from '../../../components/RemoteImage';
import { createStyles } from '../../../context/ThemeContext';
import { useHeaderInset } from './useHeaderInset';

const HEADER_GAP = 8;

/**
 * Fills a page's hero with the organization's photo, or else with the illustration.
 *
 * @param {{organization: import('../../../services/api/schema').OrganizationSummary | null}} props
 */
export default function JobPicture({ organization }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const top = useHeaderInset() + HEADER_GAP;

  if (organization?.photoUrl) {
    return <RemoteImage path={organization.photoUrl} style={[styles.photo, { top }]} />;
  }

  // The offset crops the square of open water at the bottom, which leaves the yacht above the details.
  return <Illustration name="job" style={[styles.illustration, { width, bottom: -width }]} />;
}

const useStyles = createStyles(({ radii, spacing }) => ({
  photo: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 14,
    left: spacing.gutter,
    borderRadius: radii.card,
  },
  illustration: { position: 'absolute', aspectRatio: 390 / 761 },
}));
