import { Inbox } from 'lucide-react';

export default function EmptyState({ icon: Icon = Inbox, title, message, headingRef, children }) {
  return (
    <div className="m-auto flex flex-col items-center px-6 py-14 text-center">
      <span className="grid size-20 place-items-center rounded-full bg-primary-soft text-primary-text">
        <Icon size={34} strokeWidth={1.5} />
      </span>
      <h2 ref={headingRef} tabIndex={-1} className="mt-5 rounded text-xl font-bold tracking-tight">
        {title}
      </h2>
      <p className="mt-1 max-w-sm text-balance text-secondary">{message}</p>
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}
