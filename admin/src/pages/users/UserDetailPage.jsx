import { useParams } from 'react-router-dom';
import AccountHeading from '../../components/AccountHeading';
import Card from '../../components/Card';
import CardSection from '../../components/CardSection';
import CredentialList from '../../components/CredentialList';
import DetailList from '../../components/DetailList';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import CardSkeleton from '../../components/skeletons/CardSkeleton';
import { useAccountDetail } from '../../services/users';
import { formatDate, formatDateTime } from '../../utils/format';
import AuditTable from '../auditLog/AuditTable';
import ActivityList from './ActivityList';
import SuspensionButton from './SuspensionButton';

const GRID_CLASSES = 'grid grid-cols-1 gap-4 xl:grid-cols-3';
const SKELETON = (
  <div className={GRID_CLASSES}>
    <CardSkeleton hasAvatar />
    <CardSkeleton />
    <CardSkeleton />
  </div>
);

export default function UserDetailPage() {
  const { userId } = useParams();
  const query = useAccountDetail(userId);
  const account = query.data?.account;

  return (
    <Page
      title={account?.name ?? 'Member'}
      subtitle={account?.suspendedAt && `Suspended ${formatDateTime(account.suspendedAt)}`}
      actions={account && !account.deletedAt && <SuspensionButton account={account} />}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(detail) => (
          <>
            <div className={GRID_CLASSES}>
              <Card>
                <AccountHeading account={account} />
                <CardSection title="Account">
                  <DetailList
                    rows={[
                      ['Email', account.email ?? 'None'],
                      ['Phone', account.phone ?? 'None'],
                      ['Member since', formatDate(account.createdAt)],
                    ]}
                  />
                </CardSection>
              </Card>
              <Card title="Activity">
                <ActivityList detail={detail} />
              </Card>
              <Card title="Credentials">
                <CredentialList credentials={detail.credentials} />
              </Card>
            </div>
            <h2 className="mt-2 text-base font-semibold">Staff decisions</h2>
            <AuditTable filters={{ subjectId: userId }} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
