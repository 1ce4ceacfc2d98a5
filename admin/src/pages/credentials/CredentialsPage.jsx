import { ArrowUpDown, BadgeCheck, SearchX } from 'lucide-react';
import { useState } from 'react';
import Chip from '../../components/Chip';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import Queue from '../../components/Queue';
import SearchInput from '../../components/SearchInput';
import { useCatalog } from '../../services/catalog';
import { useQueueCounts } from '../../services/counts';
import { fetchCredentials } from '../../services/credentials';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatAge } from '../../utils/format';
import DecisionForm from './DecisionForm';
import DecisionSummary from './DecisionSummary';
import DocumentCard from './DocumentCard';
import GroupSelect from './GroupSelect';
import HolderCard from './HolderCard';

const EMPTY_QUEUE = {
  icon: BadgeCheck,
  title: 'All caught up',
  message: 'New credentials appear here as members upload them.',
};
const NO_MATCHES = {
  icon: SearchX,
  title: 'No credentials found',
  message: 'Try another state, type or search.',
};

function describeQueue({ credentials, oldestCredentialAt }) {
  return oldestCredentialAt
    ? `${credentials} waiting · oldest sent ${formatAge(oldestCredentialAt)} ago`
    : 'None waiting';
}

export default function CredentialsPage() {
  const [state, setState] = useState('pending');
  const [group, setGroup] = useState('');
  const [searchText, setSearchText] = useState('');
  const [isOldestFirst, setIsOldestFirst] = useState(true);
  const { getLicenseLabel } = useCatalog();
  const counts = useQueueCounts();

  const filters = { state, group, query: searchText, order: isOldestFirst ? 'oldest' : 'newest' };
  const query = usePagedQuery({
    queryKey: ['credentials', filters],
    fetchPage: (cursor) => fetchCredentials({ ...filters, cursor }),
  });

  const stateOptions = [
    { value: 'pending', label: `Pending ${counts?.credentials || ''}` },
    { value: 'approved', label: 'Approved' },
    { value: 'rejected', label: 'Rejected' },
    { value: 'expired', label: 'Expired' },
  ];

  return (
    <Page
      title="Credential queue"
      subtitle={counts && describeQueue(counts)}
      actions={<SearchInput label="Search holder or credential" onSearch={setSearchText} />}
    >
      <div className="flex flex-wrap justify-between gap-2">
        <FilterChips label="State" options={stateOptions} value={state} onChange={setState} />
        <div className="flex gap-2">
          <GroupSelect value={group} onChange={setGroup} />
          <Chip onClick={() => setIsOldestFirst(!isOldestFirst)}>
            <ArrowUpDown size={15} />
            {isOldestFirst ? 'Oldest first' : 'Newest first'}
          </Chip>
        </div>
      </div>
      <Queue
        key={JSON.stringify(filters)}
        label="Credentials"
        query={query}
        empty={state === 'pending' && !group && !searchText ? EMPTY_QUEUE : NO_MATCHES}
        describeItem={({ holder, type, submittedAt }) => ({
          user: holder,
          caption: getLicenseLabel(type),
          createdAt: submittedAt,
        })}
      >
        {(credential) => (
          <>
            <DocumentCard credential={credential} />
            <div className="flex min-h-0 flex-col gap-4">
              <HolderCard credential={credential} />
              {credential.state === 'pending' ? (
                <DecisionForm credential={credential} />
              ) : (
                <DecisionSummary credential={credential} />
              )}
            </div>
          </>
        )}
      </Queue>
    </Page>
  );
}
