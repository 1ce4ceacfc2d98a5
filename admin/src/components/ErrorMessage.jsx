import { CircleAlert } from 'lucide-react';

export default function ErrorMessage({ id, children }) {
  if (!children) return null;
  return (
    <p id={id} role="alert" className="flex gap-1.5 text-meta text-danger">
      <CircleAlert size={15} className="mt-px shrink-0" />
      {children}
    </p>
  );
}
