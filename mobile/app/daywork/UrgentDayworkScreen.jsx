import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import SkeletonForm from '../../components/SkeletonForm';
import { useUrgentJobDefaults } from './queries';
import UrgentJobEditor from './UrgentJobEditor';

/** Route params: `{overrides?}`, which replace the server's defaults. */
export default function UrgentDayworkScreen({ route }) {
  const { t } = useTranslation();
  const query = useUrgentJobDefaults();
  const header = <Header leading="close" title={t('daywork.title')} />;
  if (query.data) {
    return <UrgentJobEditor header={header} defaults={{ ...query.data, ...route.params?.overrides }} />;
  }

  return (
    <Screen scroll background="surface" header={header}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={72} />
            <SkeletonForm />
          </>
        }
      />
    </Screen>
  );
}
