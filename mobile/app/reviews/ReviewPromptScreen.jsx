import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useContractReviews, useMarkReviewPromptShown } from './queries';
import ReviewForm from './ReviewForm';
import ReviewFormSkeleton from './ReviewFormSkeleton';

export default function ReviewPromptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { contractId } = route.params;
  const query = useContractReviews(contractId);
  const { mutate: markPromptShown } = useMarkReviewPromptShown();

  useEffect(() => markPromptShown(contractId), [contractId, markPromptShown]);

  if (query.data?.state === 'open') return <ReviewForm contractId={contractId} reviews={query.data} />;
  return (
    <Screen scroll background="surface" header={<Header leading="close" title={t('reviews.prompt.title')} />}>
      <QueryView query={query} skeleton={<ReviewFormSkeleton />}>
        {({ state }) => (
          <EmptyState
            icon={state === 'reviewed' ? 'checkmark-circle-outline' : 'time-outline'}
            tone={state === 'reviewed' ? 'success' : 'neutral'}
            title={t(`reviews.prompt.unavailable.${state}.title`)}
            message={t(`reviews.prompt.unavailable.${state}.message`)}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
