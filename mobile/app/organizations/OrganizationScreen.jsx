import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import TextButton from '../../components/TextButton';
import { useUserId } from '../../stores/session';
import JobSummaryCard from '../jobs/JobSummaryCard';
import { useOrganizationJobs } from '../jobs/queries';
import ModerationMenu from '../moderation/ModerationMenu';
import ManagersCard from './ManagersCard';
import OrganizationCard from './OrganizationCard';
import OrganizationSkeleton from './OrganizationSkeleton';
import { useOrganization } from './queries';

/** Route params: `{organizationId}`. */
export default function OrganizationScreen({ navigation, route }) {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const viewerId = useUserId();
  const query = useOrganization(organizationId);
  const jobsQuery = useOrganizationJobs(organizationId);
  const organization = query.data;
  const refetch = () => Promise.all([query.refetch(), jobsQuery.refetch()]);

  if (!organization) {
    return (
      <Screen scroll header={<Header />}>
        <QueryView query={query} skeleton={<OrganizationSkeleton />} />
      </Screen>
    );
  }

  const actions =
    organization.ownerId === viewerId ? (
      <TextButton
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditOrganization', { organizationId })}
      />
    ) : (
      <ModerationMenu targetType="organization" targetId={organizationId} />
    );

  return (
    <Screen header={<Header title={t(`organizations.kinds.${organization.kind}`)} actions={actions} />}>
      <QueryList
        query={{ ...jobsQuery, refetch }}
        header={
          <>
            <OrganizationCard organization={organization} />
            <ManagersCard organization={organization} />
            <SectionHeader title={t('organizations.jobs.title')} />
          </>
        }
        empty={{
          icon: 'briefcase-outline',
          title: t('organizations.jobs.emptyTitle'),
          message: t('organizations.jobs.emptyMessage'),
        }}
        renderItem={({ item }) => <JobSummaryCard job={item} />}
      />
    </Screen>
  );
}
