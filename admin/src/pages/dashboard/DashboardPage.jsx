import { useQuery } from '@tanstack/react-query';
import { BriefcaseBusiness, FileCheck, Users } from 'lucide-react';
import Card from '../../components/Card';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import { fetchDashboard } from '../../services/dashboard';
import DashboardSkeleton from './DashboardSkeleton';
import InvariantBanner from './InvariantBanner';
import LedgerTable from './LedgerTable';
import MonthlyBarChart from './MonthlyBarChart';
import QueueSizes from './QueueSizes';
import RefreshControl from './RefreshControl';
import RevenueCard from './RevenueCard';
import StatCard from './StatCard';

const SIGN_UP_SERIES = [{ dataKey: 'userCount', name: 'New members', fill: 'var(--color-primary)' }];

export default function DashboardPage() {
  const query = useQuery({ queryKey: ['dashboard'], queryFn: fetchDashboard });

  return (
    <Page
      title="Dashboard"
      subtitle="The marketplace and its money"
      actions={query.data && <RefreshControl calculatedAt={query.data.calculatedAt} />}
    >
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {({ counts, signUps, ledgers, invariantCheck }) => (
          <>
            <InvariantBanner check={invariantCheck} />
            <div className="grid gap-4 lg:grid-cols-3">
              <StatCard
                icon={Users}
                label="Members"
                count={counts.userCount}
                detailCount={counts.verifiedUserCount}
                detailLabel="verified"
              />
              <StatCard
                icon={BriefcaseBusiness}
                label="Open jobs"
                count={counts.openJobCount}
                detailCount={counts.publishedJobCount}
                detailLabel="posted in all"
              />
              <StatCard
                icon={FileCheck}
                label="Funded contracts"
                count={counts.activeContractCount}
                detailCount={counts.completedContractCount}
                detailLabel="completed"
              />
              <RevenueCard ledgers={ledgers} className="min-w-0 lg:col-span-2" />
              <QueueSizes />
              <LedgerTable ledgers={ledgers} className="lg:col-span-2" />
              <Card title="New members" className="min-w-0">
                <MonthlyBarChart rows={signUps} series={SIGN_UP_SERIES} height={220} />
              </Card>
            </div>
          </>
        )}
      </QueryState>
    </Page>
  );
}
