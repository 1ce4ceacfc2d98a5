import Card from '../../components/Card';

export default function StatCard({ icon: Icon, label, count, detailCount, detailLabel }) {
  return (
    <Card className="flex items-center gap-4">
      <span className="grid size-12 shrink-0 place-items-center rounded-xl bg-primary-soft text-primary-text">
        <Icon size={22} />
      </span>
      <div>
        <h2 className="text-meta text-secondary">{label}</h2>
        <p className="text-meta text-secondary">
          <span className="mr-1 text-3xl font-bold tracking-tight text-text">
            {count.toLocaleString('en')}
          </span>{' '}
          {detailCount.toLocaleString('en')} {detailLabel}
        </p>
      </div>
    </Card>
  );
}
