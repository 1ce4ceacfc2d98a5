import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SkeletonForm from '../../components/SkeletonForm';
import OrganizationEditor from './OrganizationEditor';
import { useOrganization } from './queries';

/** Route params: `{organizationId}`. */
export default function EditOrganizationScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrganization(route.params.organizationId);
  const header = <Header title={t('organizations.edit.title')} />;
  if (query.data) return <OrganizationEditor header={header} organization={query.data} />;

  return (
    <Screen scroll background="surface" header={header}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={179} />
            <SkeletonForm />
          </>
        }
      />
    </Screen>
  );
}
