import { pickById } from '../utils/avatars';

const SAILING_VESSEL_TYPES = ['sailing_yacht', 'catamaran'];
const MOTOR_SCENES = ['navy-hull', 'dusk', 'day'];

function getScene(organization, fallbackId) {
  if (organization?.kind === 'company') return 'quay';
  if (SAILING_VESSEL_TYPES.includes(organization?.vesselType)) return 'sail';
  return pickById(MOTOR_SCENES, organization?.name ?? fallbackId);
}

/**
 * Returns the `Illustration` names for an organization without a photo. Both show the same scene.
 *
 * @param {import('../services/api/schema').OrganizationSummary|null} organization
 * @param {string} fallbackId Selects the scene when `organization` is null.
 */
export function getOrganizationArt(organization, fallbackId) {
  const scene = getScene(organization, fallbackId);
  return { thumbnail: `thumb-${scene}`, hero: `hero-${scene}` };
}
