import { useTranslation } from 'react-i18next';

import Divider from '../../components/Divider';
import MetaItem from '../../components/MetaItem';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import { formatDateRange } from '../../utils/dates';
import { useCatalog } from '../catalog/queries';
import ProfileSection from './ProfileSection';

const MAX_RANGE_COUNT = 3;

/** @param {{profile: import('../../services/api/schema').PublicProfile}} props */
export default function AboutCard({ profile }) {
  const { bio, roles, homePort, currentPort, freeRanges, selfDeclaredLicenses } = profile;
  const { t } = useTranslation();
  const { getLicenseLabel, getRoleLabel } = useCatalog();
  const dates = freeRanges.slice(0, MAX_RANGE_COUNT).map(({ start, end }) => formatDateRange(start, end));

  return (
    <ProfileSection title={t('profiles.about.title')}>
      {bio ? (
        <Text variant="bodySmall" color="textSecondary">
          {bio}
        </Text>
      ) : null}
      <PillRow>
        {roles.map((code) => (
          <Pill key={code} tone="primary" label={getRoleLabel(code)} />
        ))}
      </PillRow>
      <MetaItem
        icon="location-outline"
        label={t(currentPort ? 'profiles.about.bothPorts' : 'profiles.about.homePort', {
          homePort: homePort.name,
          currentPort: currentPort?.name,
        })}
      />
      {dates.length > 0 ? (
        <MetaItem
          icon="calendar-clear-outline"
          label={t('profiles.about.free', { dates: dates.join(', ') })}
        />
      ) : null}
      {selfDeclaredLicenses.length > 0 ? (
        <>
          <Divider />
          <Text variant="meta" color="textSecondary">
            {t('profiles.licenses.selfDeclared')}
          </Text>
          <PillRow>
            {selfDeclaredLicenses.map((code) => (
              <Pill key={code} tone="outline" label={getLicenseLabel(code)} />
            ))}
          </PillRow>
        </>
      ) : null}
    </ProfileSection>
  );
}
