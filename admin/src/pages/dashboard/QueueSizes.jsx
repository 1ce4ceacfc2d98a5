import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router-dom';
import Card from '../../components/Card';
import { SECTIONS } from '../../sections';
import { useQueueCounts } from '../../services/counts';

export default function QueueSizes() {
  const counts = useQueueCounts();
  return (
    <Card title="Waiting for staff" isFlush className="flex flex-col">
      {SECTIONS.filter(({ countKey }) => countKey).map(({ path, label, icon: Icon, countKey }) => (
        <Link
          key={path}
          to={path}
          className="flex min-h-14 flex-1 items-center gap-3 border-t border-border px-4 -outline-offset-2 hover:bg-background"
        >
          <Icon size={20} className="text-secondary" />
          <span className="flex-1 font-medium">{label}</span>
          <span className="text-xl font-bold tabular-nums">{counts?.[countKey]}</span>
          <ChevronRight size={18} className="text-tertiary" />
        </Link>
      ))}
    </Card>
  );
}
