import { EMPTY_FILTERS } from '../../../stores/filters';
import DatesSection from './DatesSection';
import DistanceSection from './DistanceSection';
import ExperienceSection from './ExperienceSection';
import TagsSection from './TagsSection';
import TypesSection from './TypesSection';
import VerifiedSection from './VerifiedSection';

/**
 * @typedef {object} SectionProps
 * @property {keyof typeof SECTIONS} name
 * @property {'jobs' | 'crew'} kind
 * @property {import('../../../stores/filters').Filters} filters
 * @property {(changes: Partial<import('../../../stores/filters').Filters>) => void} onChange
 */

/** Each section's control, and the keys of the filters that it edits. */
export const SECTIONS = {
  types: { Component: TypesSection, keys: ['types'] },
  roles: { Component: TagsSection, keys: ['roles'] },
  licenses: { Component: TagsSection, keys: ['licenses'] },
  distance: { Component: DistanceSection, keys: ['origin', 'radiusKm'] },
  experience: { Component: ExperienceSection, keys: ['minExperience'] },
  dates: { Component: DatesSection, keys: ['dates'] },
  verified: { Component: VerifiedSection, keys: ['verified'] },
};

export const SECTION_NAMES = {
  jobs: ['types', 'roles', 'licenses', 'distance', 'experience', 'dates'],
  crew: ['roles', 'licenses', 'experience', 'distance', 'dates', 'verified'],
};

/** Returns the changes that clear the sections `sectionNames`. */
export function getClearedFilters(sectionNames) {
  const keys = sectionNames.flatMap((name) => SECTIONS[name].keys);
  return Object.fromEntries(keys.map((key) => [key, EMPTY_FILTERS[key]]));
}
