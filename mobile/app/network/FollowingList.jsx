import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRow from '../../components/SkeletonRow';
import OrganizationRow from '../organizations/OrganizationRow';
import { useManagedOrganizations, useOrganizations } from '../organizations/queries';

export default function FollowingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOrganizations({ following: true });
  const managedOrganizations = useManagedOrganizations().data?.items ?? [];

  const header = (
    <>
      <Button
        size="small"
        variant="secondary"
        icon="search-outline"
        label={t('network.following.find')}
        onPress={() => navigation.navigate('Organizations')}
      />
      {managedOrganizations.length > 0 ? (
        <>
          <SectionHeader title={t('network.following.managed')} />
          <View>
            {managedOrganizations.map((organization) => (
              <OrganizationRow key={organization.id} organization={organization} />
            ))}
          </View>
          <SectionHeader title={t('network.following.followed')} />
        </>
      ) : null}
    </>
  );

  return (
    <QueryList
      variant="rows"
      query={query}
      header={header}
      skeleton={<SkeletonRow tile />}
      empty={{
        title: t('network.following.emptyTitle'),
        message: t('network.following.emptyMessage'),
      }}
      renderItem={({ item }) => <OrganizationRow organization={item} />}
    />
  );
}
