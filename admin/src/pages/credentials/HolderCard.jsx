import AccountHeading from '../../components/AccountHeading';
import Card from '../../components/Card';
import CardSection from '../../components/CardSection';
import CredentialList from '../../components/CredentialList';
import DetailList from '../../components/DetailList';
import QueryState from '../../components/QueryState';
import DetailListSkeleton from '../../components/skeletons/DetailListSkeleton';
import { useCatalog } from '../../services/catalog';
import { useAccountDetail } from '../../services/users';
import { formatDate } from '../../utils/format';

export default function HolderCard({ credential }) {
  const { getLicenseLabel } = useCatalog();
  const detailQuery = useAccountDetail(credential.holder.id);
  const isPending = credential.state === 'pending';

  return (
    <Card className="overflow-y-auto xl:flex-1">
      <AccountHeading account={credential.holder} />
      <CardSection title="Holder details">
        <DetailList
          rows={[
            [isPending ? 'Declared type' : 'Type', getLicenseLabel(credential.type)],
            [
              isPending ? 'Declared expiry' : 'Expiry',
              credential.expiry ? formatDate(credential.expiry) : 'None',
            ],
            ['Member since', formatDate(credential.holder.createdAt)],
          ]}
        />
      </CardSection>
      <CardSection title="Other credentials">
        <QueryState query={detailQuery} skeleton={<DetailListSkeleton />}>
          {({ credentials }) => (
            <CredentialList credentials={credentials.filter(({ id }) => id !== credential.id)} />
          )}
        </QueryState>
      </CardSection>
    </Card>
  );
}
