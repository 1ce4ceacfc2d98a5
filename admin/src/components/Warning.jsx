import { TriangleAlert } from 'lucide-react';

export default function Warning({ children }) {
  return (
    <p role="status" className="flex gap-2 rounded-lg bg-warning-soft px-3 py-2 text-meta text-warning">
      <TriangleAlert size={15} className="mt-px shrink-0" />
      <span>{children}</span>
    </p>
  );
}
