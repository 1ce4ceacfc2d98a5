import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryList from '../../components/QueryList';
import SectionHeader from '../../components/SectionHeader';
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
          <Card divided>
            {managedOrganizations.map((organization) => (
              <OrganizationRow key={organization.id} organization={organization} />
            ))}
          </Card>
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
      empty={{
        title: t('network.following.emptyTitle'),
        message: t('network.following.emptyMessage'),
      }}
      renderItem={({ item }) => <OrganizationRow organization={item} />}
    />
  );
}
