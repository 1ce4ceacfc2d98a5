import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { joinDetails } from '../../utils/text';
import { useCatalog } from '../catalog/queries';

/** @param {{vessel: import('../../services/api/schema').EarlierVessel}} props Other props go to `ListRow`. */
export default function EarlierVesselRow({ vessel, ...rowProps }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const { name, role, lengthMeters, startYear, endYear } = vessel;
  const details = [
    getRoleLabel(role),
    lengthMeters && t('profiles.vessels.meters', { lengthMeters }),
    startYear === endYear ? startYear : `${startYear}–${endYear}`,
  ];
  return (
    <ListRow
      leading={<IconTile icon="boat-outline" tone="neutral" />}
      title={name}
      subtitle={joinDetails(...details)}
      {...rowProps}
    />
  );
}
