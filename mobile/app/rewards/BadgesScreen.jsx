import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import SkeletonRowCard from '../../components/SkeletonRowCard';
import BadgeRow from './BadgeRow';
import { groupBadges } from './groupBadges';
import { useRewards } from './queries';

function BadgeSectionSkeleton() {
  return (
    <>
      <Skeleton width="30%" height={22} />
      <SkeletonRowCard rowCount={6} />
    </>
  );
}

function BadgeSection({ title, badges }) {
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(badges.length)} />
      <Card divided>
        {badges.map((badge) => (
          <BadgeRow key={badge.code} badge={badge} />
        ))}
      </Card>
    </>
  );
}

export default function BadgesScreen() {
  const { t } = useTranslation();
  const query = useRewards();
  return (
    <Screen scroll header={<Header title={t('rewards.badges.title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<BadgeSectionSkeleton />}>
        {(rewards) =>
          Object.entries(groupBadges(rewards.badges)).map(([group, badges]) => (
            <BadgeSection key={group} title={t(`rewards.badges.groups.${group}`)} badges={badges} />
          ))
        }
      </QueryView>
    </Screen>
  );
}
