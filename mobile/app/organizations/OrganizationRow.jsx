import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import { joinDetails } from '../../utils/text';
import { formatLengthAndType } from './formatOrganizationType';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').OrganizationSummary & {openJobCount?: number}} props.organization
 * @param {React.ReactNode} [props.action] Replaces the chevron.
 */
export default function OrganizationRow({ organization, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = organization.openJobCount;
  return (
    <ListRow
      leading={<OrganizationThumbnail organization={organization} />}
      title={organization.name}
      subtitle={joinDetails(
        formatLengthAndType(organization),
        count ? t('organizations.jobCount', { count }) : null,
      )}
      action={action}
      chevron={!action}
      onPress={() => navigation.navigate('Organization', { organizationId: organization.id })}
    />
  );
}
