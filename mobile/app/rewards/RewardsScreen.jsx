import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import BadgeHighlightsCard from './BadgeHighlightsCard';
import EarningCard from './EarningCard';
import { useRewards } from './queries';
import ReferralCard from './ReferralCard';
import RewardsSkeleton from './RewardsSkeleton';
import StreakCard from './StreakCard';
import UnlocksCard from './UnlocksCard';
import XpSummary from './XpSummary';
import XpSummarySkeleton from './XpSummarySkeleton';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const query = useRewards();
  const summaryPlaceholder = query.isLoading ? <XpSummarySkeleton /> : null;

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={
        <Header leading="menu" tone="navy" title={t('rewards.title')}>
          {query.data ? <XpSummary rewards={query.data} /> : summaryPlaceholder}
        </Header>
      }
    >
      <QueryView query={query} skeleton={<RewardsSkeleton />}>
        {({ streak, badges, unlocks, referrals, pointsByReason }) => (
          <>
            <StreakCard streak={streak} dailyXp={pointsByReason.streak} />
            <BadgeHighlightsCard badges={badges} />
            <UnlocksCard unlocks={unlocks} />
            <ReferralCard referrals={referrals} referralXp={pointsByReason.referral} />
            <EarningCard pointsByReason={pointsByReason} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
