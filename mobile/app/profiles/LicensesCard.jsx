import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { useCatalog } from '../catalog/queries';
import LicenseTile from '../credentials/LicenseTile';
import ProfileSection from './ProfileSection';

/**
 * The verified credentials. Pinned ones get a row with their expiry.
 *
 * @param {{profile: import('../../services/api/schema').PublicProfile}} props
 */
export default function LicensesCard({ profile: { verified, verifiedLicenses } }) {
  const { t } = useTranslation();
  const { getFullLicenseLabel, getLicenseLabel } = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowLicenses = verifiedLicenses.filter(({ pinned }) => pinned || isExpanded);
  const pillLabels = verifiedLicenses
    .filter((license) => !rowLicenses.includes(license))
    .map(({ code }) => getLicenseLabel(code));
  if (verified) pillLabels.unshift(t('profiles.licenses.idChecked'));

  const toggleAction = {
    label: t(isExpanded ? 'profiles.licenses.hideDates' : 'profiles.licenses.showDates'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <ProfileSection
      title={t('profiles.licenses.title')}
      action={verifiedLicenses.some(({ pinned }) => !pinned) ? toggleAction : undefined}
    >
      {rowLicenses.length > 0 ? (
        <View>
          {rowLicenses.map(({ code, expiry }) => (
            <ListRow
              key={code}
              compact
              leading={<LicenseTile code={code} tone="success" />}
              title={getFullLicenseLabel(code)}
              subtitle={
                expiry
                  ? t('credentials.checklist.validTo', { date: formatDate(expiry, { year: true }) })
                  : t('credentials.details.noExpiry')
              }
              trailing={<Icon name="checkmark-circle" color="success" />}
            />
          ))}
        </View>
      ) : null}
      {pillLabels.length > 0 ? (
        <PillRow>
          {pillLabels.map((label) => (
            <Pill key={label} tone="success" icon="checkmark-circle" label={label} />
          ))}
        </PillRow>
      ) : null}
      {verified || verifiedLicenses.length > 0 ? null : (
        <Text variant="bodySmall" color="textSecondary">
          {t('profiles.licenses.none')}
        </Text>
      )}
    </ProfileSection>
  );
}
