import i18n from '../../locales';

/** Returns "Motor yacht", or "Vessel" or "Company" without a vessel type. */
export function formatOrganizationType({ kind, vesselType }) {
  return i18n.t(vesselType ? `organizations.vesselTypes.${vesselType}` : `organizations.kinds.${kind}`);
}

/** Returns "64 m motor yacht", or only the type without a length. */
export function formatLengthAndType(organization) {
  const type = formatOrganizationType(organization);
  const meters = organization.lengthMeters;
  return meters ? i18n.t('organizations.lengthAndType', { meters, type: type.toLowerCase() }) : type;
}
