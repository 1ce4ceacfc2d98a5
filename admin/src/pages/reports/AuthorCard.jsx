import AccountHeading from '../../components/AccountHeading';
import Card from '../../components/Card';
import CardSection from '../../components/CardSection';
import QueryState from '../../components/QueryState';
import DetailListSkeleton from '../../components/skeletons/DetailListSkeleton';
import { useAccountDetail } from '../../services/users';
import { formatDate } from '../../utils/format';
import ActivityList from '../users/ActivityList';

export default function AuthorCard({ author }) {
  const detailQuery = useAccountDetail(author.id);
  return (
    <Card className="grow">
      <AccountHeading account={author} />
      <CardSection title={`Member since ${formatDate(author.createdAt)}`}>
        <QueryState query={detailQuery} skeleton={<DetailListSkeleton />}>
          {(detail) => <ActivityList detail={detail} />}
        </QueryState>
      </CardSection>
    </Card>
  );
}
