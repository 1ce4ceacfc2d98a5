import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkeletonForm from '../../components/SkeletonForm';
import CommunityEditor from './CommunityEditor';
import { useCommunity } from './queries';

/** Route params: `{communityId}`. */
export default function EditCommunityScreen({ route }) {
  const { t } = useTranslation();
  const query = useCommunity(route.params.communityId);
  if (query.data) return <CommunityEditor community={query.data} />;

  return (
    <Screen
      scroll
      background="surface"
      header={<Header leading="close" title={t('communities.editor.editTitle')} />}
    >
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
