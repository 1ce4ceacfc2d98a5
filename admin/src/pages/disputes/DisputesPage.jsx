import { Scale } from 'lucide-react';
import { useState } from 'react';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import Queue from '../../components/Queue';
import { fetchDisputes } from '../../services/disputes';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatMoney } from '../../utils/format';
import DisputeCase from './DisputeCase';

const FILTER_OPTIONS = [
  { value: false, label: 'Open' },
  { value: true, label: 'Resolved' },
];

function describeDispute({ crew, title, amountMinor, currency, openedAt }) {
  return {
    user: crew,
    title,
    caption: `${formatMoney(amountMinor, currency)} · ${crew.name}`,
    createdAt: openedAt,
  };
}

export default function DisputesPage() {
  const [resolved, setResolved] = useState(false);
  const query = usePagedQuery({
    queryKey: ['disputes', 'list', resolved],
    fetchPage: (cursor) => fetchDisputes({ resolved, cursor }),
  });
  const empty = resolved
    ? { icon: Scale, title: 'No resolved disputes', message: 'Each decision and its note is kept here.' }
    : { icon: Scale, title: 'No open disputes', message: 'No escrow is waiting for a decision.' };

  return (
    <Page title="Disputes" subtitle="The money stays frozen until you release or refund it">
      <FilterChips label="Status" options={FILTER_OPTIONS} value={resolved} onChange={setResolved} />
      <Queue key={resolved} label="Disputes" query={query} empty={empty} describeItem={describeDispute}>
        {(contract) => <DisputeCase contract={contract} />}
      </Queue>
    </Page>
  );
}
