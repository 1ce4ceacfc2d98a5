import { useTheme } from '../context/ThemeContext';
import Illustration from './Illustration';
import { getOrganizationArt } from './organizationArt';
import RemoteImage from './RemoteImage';

/**
 * Shows the organization's photo, or an illustration that is fixed by its type and name.
 *
 * @param {object} props
 * @param {import('../services/api/schema').OrganizationSummary|null} [props.organization]
 * @param {string} [props.fallbackId] Selects the illustration when `organization` is null.
 * @param {number} [props.size]
 */
export default function OrganizationThumbnail({ organization, fallbackId = '', size = 52 }) {
  const { radii } = useTheme();
  const style = { width: size, height: size, borderRadius: radii.tile };
  if (organization?.photoUrl) return <RemoteImage path={organization.photoUrl} style={style} />;
  return <Illustration name={getOrganizationArt(organization, fallbackId).thumbnail} style={style} />;
}
