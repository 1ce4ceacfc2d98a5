import { useTheme } from '../context/ThemeContext';
import { pickById } from '../utils/avatars';
import Illustration from './Illustration';
import RemoteImage from './RemoteImage';

const ILLUSTRATION_NAMES = ['thumb-1', 'thumb-2', 'thumb-3', 'thumb-4'];

/**
 * Shows the organization's photo, or an illustration that is fixed per id.
 *
 * @param {object} props
 * @param {{id: string, photoUrl?: string|null}|null} [props.organization]
 * @param {string} [props.fallbackId] Selects the illustration when `organization` is null.
 * @param {number} [props.size]
 */
export default function OrganizationThumbnail({ organization, fallbackId = '', size = 52 }) {
  const { radii } = useTheme();
  const style = { width: size, height: size, borderRadius: radii.tile };
  if (organization?.photoUrl) return <RemoteImage path={organization.photoUrl} style={style} />;
  return <Illustration name={pickById(ILLUSTRATION_NAMES, organization?.id ?? fallbackId)} style={style} />;
}
