import { useState } from 'react';
import FilterChips from '../../components/FilterChips';
import Page from '../../components/Page';
import AuditTable from './AuditTable';

const ACTION_PREFIX_OPTIONS = [
  { value: '', label: 'All' },
  { value: 'credential.', label: 'Credentials' },
  { value: 'dispute.', label: 'Disputes' },
  { value: 'report.', label: 'Reports' },
  { value: 'transfer.', label: 'Payments' },
  { value: 'user.', label: 'Members' },
];

export default function AuditLogPage() {
  const [actionPrefix, setActionPrefix] = useState('');
  return (
    <Page title="Decision log" subtitle="Every staff decision and document view, newest first">
      <FilterChips
        label="Area"
        options={ACTION_PREFIX_OPTIONS}
        value={actionPrefix}
        onChange={setActionPrefix}
      />
      <AuditTable filters={{ actionPrefix }} />
    </Page>
  );
}
