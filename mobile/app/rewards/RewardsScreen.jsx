import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import BadgeHighlightsCard from './BadgeHighlightsCard';
import EarningCard from './EarningCard';
import { useRewards } from './queries';
import ReferralCard from './ReferralCard';
import StreakCard from './StreakCard';
import UnlocksCard from './UnlocksCard';
import XpSummary from './XpSummary';

export default function RewardsScreen() {
  const { t } = useTranslation();
  const query = useRewards();

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={
        <Header leading="menu" tone="navy" title={t('rewards.title')}>
          {query.data ? <XpSummary rewards={query.data} /> : null}
        </Header>
      }
    >
      <QueryView query={query}>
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
