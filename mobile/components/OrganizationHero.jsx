import Illustration from './Illustration';
import { getOrganizationArt } from './organizationArt';
import RemoteImage from './RemoteImage';

/**
 * The full-width form of `OrganizationThumbnail`, sized by `style`.
 *
 * @param {object} props
 * @param {import('../services/api/schema').OrganizationSummary|null} [props.organization]
 * @param {string} [props.fallbackId] Selects the illustration when `organization` is null.
 */
export default function OrganizationHero({ organization, fallbackId = '', style }) {
  if (organization?.photoUrl) return <RemoteImage path={organization.photoUrl} style={style} />;
  const { hero } = getOrganizationArt(organization, fallbackId);
  return <Illustration name={hero} contentPosition="bottom" style={style} />;
}
