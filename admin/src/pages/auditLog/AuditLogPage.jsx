import Page from '../../components/Page';
import AuditTable from './AuditTable';

export default function AuditLogPage() {
  return (
    <Page title="Decision log" subtitle="Every staff decision and document view, newest first">
      <AuditTable filters={{}} />
    </Page>
  );
}
