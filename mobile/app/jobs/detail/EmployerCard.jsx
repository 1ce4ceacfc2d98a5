import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import MetaItem from '../../../components/MetaItem';
import OrganizationThumbnail from '../../../components/OrganizationThumbnail';
import Rating from '../../../components/Rating';
import UserRow from '../../../components/UserRow';
import { formatOrganizationType } from '../../organizations/formatOrganizationType';

/** @param {{job: import('../../../services/api/schema').JobDetail}} props */
export default function EmployerCard({ job: { employer, organization } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ratingAvg, ratingCount } = employer;

  return (
    <Card divided>
      <UserRow
        chevron
        user={employer}
        subtitle={
          <Rating
            average={ratingAvg}
            count={ratingCount}
            detail={t('jobs.detail.reviews', { count: ratingCount })}
          />
        }
        onPress={() => navigation.navigate('PublicProfile', { userId: employer.id })}
      />
      {organization ? (
        <ListRow
          chevron
          leading={<OrganizationThumbnail organization={organization} size={44} />}
          title={organization.name}
          subtitle={formatOrganizationType(organization)}
          onPress={() => navigation.navigate('Organization', { organizationId: organization.id })}
        />
      ) : null}
      {employer.verified ? (
        <MetaItem
          icon="shield-checkmark-outline"
          label={t('jobs.detail.verifiedExplanation')}
          style={styles.explanation}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: 6, paddingVertical: 12 },
});
