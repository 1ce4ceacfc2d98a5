import { useTheme } from '../context/ThemeContext';
import { pickById } from '../utils/avatars';
import Illustration from './Illustration';
import RemoteImage from './RemoteImage';

const SAILING_VESSEL_TYPES = ['sailing_yacht', 'catamaran'];
const SAILING_ILLUSTRATION = 'thumb-2';
const MOTOR_ILLUSTRATIONS = ['thumb-4', 'thumb-3', 'thumb-1'];

function getIllustrationName(organization, fallbackId) {
  if (SAILING_VESSEL_TYPES.includes(organization?.vesselType)) return SAILING_ILLUSTRATION;
  return pickById(MOTOR_ILLUSTRATIONS, organization?.name ?? fallbackId);
}

/**
 * Shows the organization's photo, or an illustration that is fixed by its vessel type and name.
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
  return <Illustration name={getIllustrationName(organization, fallbackId)} style={style} />;
}
