import Card from '../../components/Card';
import UserLink from '../../components/UserLink';
import { formatCode, formatDateTime } from '../../utils/format';

const TEXT_BY_CAUSE = {
  by_employer: 'Opened by the employer',
  by_crew: 'Opened by the crew member',
  abandoned: 'Not marked done within 14 days of the end date',
  suspension: 'Opened when a party was suspended',
};

export default function StatementsCard({ contract, dispute }) {
  const roles = dispute.cause === 'by_crew' ? ['crew', 'employer'] : ['employer', 'crew'];

  function renderStatement(role) {
    const user = contract[role];
    const statement = dispute.statements.find(({ authorId }) => authorId === user.id);
    const caption = [formatCode(role), statement && formatDateTime(statement.createdAt)]
      .filter(Boolean)
      .join(' · ');
    return (
      <article key={role} className="mt-3 space-y-2 border-t border-border pt-3">
        <UserLink user={user} caption={caption} />
        {statement ? (
          <p className="wrap-anywhere whitespace-pre-wrap">{statement.text}</p>
        ) : (
          <p className="text-tertiary">No statement given.</p>
        )}
      </article>
    );
  }

  return (
    <Card title="Statements">
      <p className="-mt-2 text-meta text-secondary">
        {TEXT_BY_CAUSE[dispute.cause]} · {formatDateTime(dispute.openedAt)}
      </p>
      {roles.map(renderStatement)}
    </Card>
  );
}
