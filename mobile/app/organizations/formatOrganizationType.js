import i18n from '../../locales';

/** Returns "Motor yacht", or "Vessel" or "Company" without a vessel type. */
export function formatOrganizationType({ kind, vesselType }) {
  return i18n.t(vesselType ? `organizations.vesselTypes.${vesselType}` : `organizations.kinds.${kind}`);
}
