import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import CompletedJobRow from './CompletedJobRow';
import CompletedJobSkeleton from './CompletedJobSkeleton';
import { useJobHistory } from './queries';

export default function JobHistoryScreen({ route }) {
  const { t } = useTranslation();
  const query = useJobHistory(route.params.userId);

  return (
    <Screen background="surface" header={<Header title={t('reviews.history.title')} />}>
      <QueryList
        variant="rows"
        skeleton={<CompletedJobSkeleton />}
        query={query}
        empty={{
          art: 'empty-document',
          title: t('reviews.history.emptyTitle'),
          message: t('reviews.history.emptyMessage'),
        }}
        renderItem={({ item }) => <CompletedJobRow job={item} />}
      />
    </Screen>
  );
}
