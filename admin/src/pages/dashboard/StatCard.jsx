import Card from '../../components/Card';
import Pill from '../../components/Pill';

export default function StatCard({ icon: Icon, label, count, detailCount, detailLabel }) {
  return (
    <Card className="flex flex-wrap items-center gap-x-4 gap-y-2">
      <span className="grid size-12 shrink-0 place-items-center rounded-xl bg-primary-soft text-primary-text">
        <Icon size={22} />
      </span>
      <div className="grow">
        <h2 className="text-meta text-secondary">{label}</h2>
        <p className="text-3xl font-bold tracking-tight">{count.toLocaleString('en')}</p>
      </div>
      <Pill>
        {detailCount.toLocaleString('en')} {detailLabel}
      </Pill>
    </Card>
  );
}
