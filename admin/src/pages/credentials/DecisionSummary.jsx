import Card from '../../components/Card';
import CredentialStatePill from '../../components/CredentialStatePill';
import DetailList from '../../components/DetailList';
import { formatDateTime } from '../../utils/format';

export default function DecisionSummary({ credential }) {
  return (
    <Card title="Decision">
      <DetailList
        rows={[
          ['State', <CredentialStatePill key="state" credential={credential} />],
          ['Reviewed', credential.reviewedAt ? formatDateTime(credential.reviewedAt) : 'Never'],
        ]}
      />
      {credential.reviewerNote && (
        <p className="mt-3 rounded-lg bg-surface-muted p-3 wrap-anywhere">{credential.reviewerNote}</p>
      )}
    </Card>
  );
}
